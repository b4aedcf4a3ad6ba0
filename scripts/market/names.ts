import type { NameMaterial } from '@/lib/market/sample/types';

const words = (text: string): string[] => text.trim().split(/\s+/);

/** Any head joins any tail to make a nonsense word, so check all of its pairs before adding one. */
export const NAME_MATERIAL: NameMaterial = {
  heads: words(`
    Blim Blov Brum Chib Dov Drom Dwib Fev Flim Frob Glim Glub Grib Jiv Jub Klim Kwom Miv Mub Nerp
    Nuv Plim Plov Quib Ruv Skov Snib Swob Tev Twim Vop Vrim Wib Wum Yib Yov Zev Zim Zorv Zup
  `),
  tails: words(`
    ado ani aro azo eko elo emi eru etto ika ilo ino iri ixy obi oku oli omo ori oxa ubi uli umi una
  `),
  mascots: words(`
    Otter Toad Gecko Puffin Llama Badger Newt Walrus Yak Moth Snail Lemur Goose Wombat Heron Crab
    Ferret Koala Squid Tapir Waffle Pickle Noodle Turnip Muffin Dumpling Comet Rocket Teapot Wizard
    Club Party
  `),
  oddSymbols: {
    long: [
      'THEVERYLASTOTTERTOLEAVETHEPARTYTURNSOFFLAMPS',
      'MYGRANDMOTHERSFAVOURITETEAPOTWENTTOTHECOMETS',
      'SEVENSLEEPYWALRUSESWAITINGFORTHELASTNIGHTBUS',
    ],
    emoji: ['🦦🫖', '🥟ZUP🥟', '🧑‍🚀🐌', 'WIB🧇'],
    cjk: ['茶壶水獭', 'ぽよラッコ', '몽글수달', '饺子海象'],
    rtl: ['بليمونو', 'فليمارو', 'בלימורי', 'זופינו'],
  },
};
