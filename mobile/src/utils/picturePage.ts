/** A page to print that holds one whole picture, at a `data:` or `blob:` address. */
export const picturePage = (address: string): string =>
  `<!doctype html><body style="margin:0"><img src="${address}" alt="" style="display:block;margin:auto;max-width:100%;max-height:98vh">`;
