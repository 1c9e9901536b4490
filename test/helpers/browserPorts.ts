const SERVER_PORT_OFFSET = 50;

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 4173);

/** Follows PREVIEW_PORT by default, so one variable separates parallel runs. */
export const SERVER_PORT = Number(
  process.env.SERVER_PORT ?? PREVIEW_PORT + SERVER_PORT_OFFSET,
);
