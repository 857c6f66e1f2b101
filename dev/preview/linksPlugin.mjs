const PREVIEW_STATES = {
  Witherline: '',
  'Reset to empty': '?reset',
  'Reset to sample': '?reset&data=sample',
  'Reset to large': '?reset&data=large',
};

/** Prints a link to each starting state of the preview, in place of Vite's own address. */
export function createLinksPlugin() {
  return {
    name: 'preview-links',
    configureServer(server) {
      server.printUrls = () => {
        for (const [label, query] of Object.entries(PREVIEW_STATES)) {
          server.config.logger.info(
            `  ${label.padEnd(16)} ${server.resolvedUrls.local[0]}${query}`,
          );
        }
      };
    },
  };
}
