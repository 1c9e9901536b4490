import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Typography } from '../display/Typography';

export function FieldError({ error }: { error?: string }): ReactElement | null {
  useAnnouncement(error);
  return error ? (
    <Typography role="alert" variant="caption" color="statusProblem">
      {error}
    </Typography>
  ) : null;
}
