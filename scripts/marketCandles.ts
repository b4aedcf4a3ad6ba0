import { candlesCsv, readCandleRequest } from './market/candles';
import { printCsv } from './market/command';

printCsv('market:candles -- --chain ID --pair ADDRESS --interval 15m --from ISO --to ISO', () =>
  candlesCsv(readCandleRequest(process.argv.slice(2)))
);
