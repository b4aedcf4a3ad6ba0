const served = (folder: string, port: number) => ({
  folder,
  port,
  url: `http://127.0.0.1:${port}/`,
});

const PORT = Number(process.env.E2E_PORT ?? 4173);

export const BUILDS = {
  shipped: served('dist/web', PORT),
  standIn: served('dist/web-test', PORT + 1),
};
