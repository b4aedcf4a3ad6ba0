/** One name for every export, so that there is only ever one file to delete. */
export const EXPORT_FILE_NAME = 'meme-coin-simulator.json';
