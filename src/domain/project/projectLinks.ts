// React Native's `URL` does not parse the path of a custom scheme.
const PROJECT_URL_PATTERN = /^tilth:\/\/projects\/([\w-]+)/;

export function buildProjectUrl(projectId: string): string {
  return `tilth://projects/${projectId}`;
}

/** Returns the project id in `url`, or undefined for any other URL. */
export function parseProjectUrl(url: string): string | undefined {
  return PROJECT_URL_PATTERN.exec(url)?.[1];
}
