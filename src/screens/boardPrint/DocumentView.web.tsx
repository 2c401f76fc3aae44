import type { ReactNode } from 'react';

import type { DocumentViewProps } from './DocumentView.types';

export function DocumentView({ html, pageSize, scale }: DocumentViewProps): ReactNode {
  return (
    <iframe
      // Replacing the `srcDoc` of a loaded frame would add an entry to the browser's history.
      key={html}
      title="Preview"
      srcDoc={html}
      sandbox="allow-same-origin"
      tabIndex={-1}
      aria-hidden
      style={{ ...pageSize, position: 'absolute', border: 0, transform: `scale(${scale})`, transformOrigin: '0 0' }}
    />
  );
}
