const served = (folder: string, port: number) => ({
  folder,
  port,
  url: `http://127.0.0.1:${port}/`,
});

export const BUILDS = { shipped: served('dist/web', 4173), standIn: served('dist/web-test', 4174) };
