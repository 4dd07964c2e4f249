import type { CatalogEntry } from './types';

const SPORT_CHANNELS: CatalogEntry[] = [
  {
    id: 'beinsports1',
    name: 'beIN Sports 1',
    aliases: ['beIN Sports', 'beIN 1'],
    foreignIds: ['beINSports1.qa'],
  },
  { id: 'beinsports2', name: 'beIN Sports 2', aliases: ['beIN 2'], foreignIds: ['beINSports2.qa'] },
  { id: 'beinsports3', name: 'beIN Sports 3', aliases: ['beIN 3'], foreignIds: ['beINSports3.qa'] },
  { id: 'championstv1', name: 'Champions TV 1', logoUrl: 'https://i.imgur.com/ctwmSHa.png' },
  { id: 'championstv2', name: 'Champions TV 2', logoUrl: 'https://i.imgur.com/oYUUKra.png' },
  { id: 'championstv3', name: 'Champions TV 3', logoUrl: 'https://i.imgur.com/xVwVIj6.png' },
  {
    id: 'soccerchannel',
    name: 'Soccer Channel',
    logoUrl: 'https://i.imgur.com/wuduAXD.png',
    liveUrl: 'https://www.mncchannels.com/micro/Soccer-Channel',
  },
  {
    id: 'sportstars',
    name: 'Sportstars',
    aliases: ['Sportstars 1'],
    logoUrl: 'https://i.postimg.cc/ydthvytz/Sportstars.png',
    liveUrl: 'https://www.mncchannels.com/micro/MNC-Sport',
  },
  {
    id: 'sportstars2',
    name: 'Sportstars 2',
    logoUrl: 'https://i.postimg.cc/MHB74jJf/Sportstars-2.png',
    liveUrl: 'https://www.mncchannels.com/micro/MNC-Sport',
  },
  {
    id: 'sportstars3',
    name: 'Sportstars 3',
    logoUrl: 'https://i.postimg.cc/664fTF46/Sportstars-3.png',
    liveUrl: 'https://www.mncchannels.com/micro/MNC-Sport',
  },
  { id: 'spotv', name: 'SPOTV', aliases: ['SPOTV 1'], logoUrl: 'https://i.imgur.com/HaoVsm5.png' },
  { id: 'spotv2', name: 'SPOTV 2', logoUrl: 'https://i.imgur.com/YD8fbTH.png' },
];

const NEWS_CHANNELS: CatalogEntry[] = [
  { id: 'aljazeeraenglish', name: 'Al Jazeera English', foreignIds: ['AlJazeera.qa@English'] },
  {
    id: 'bbcnews',
    name: 'BBC News',
    aliases: ['BBC World News'],
    hasEponymousProgramme: true,
    foreignIds: ['BBCNews.uk'],
  },
  {
    id: 'beritasatu',
    name: 'BeritaSatu',
    aliases: ['BeritaSatu News Channel'],
    logoUrl: 'https://i.postimg.cc/6pycF7Vx/300px-IDTV.png',
    liveUrl: 'https://investor.id/livestream',
  },
  {
    id: 'bloombergtv',
    name: 'Bloomberg TV',
    aliases: ['Bloomberg'],
    foreignIds: ['BloombergTV.us'],
  },
  { id: 'cna', name: 'CNA', aliases: ['Channel News Asia', 'News Asia'], foreignIds: ['CNA.sg'] },
  { id: 'cnbcasia', name: 'CNBC Asia', aliases: ['CNBC'], foreignIds: ['CNBCAsia.sg'] },
  {
    id: 'cnninternational',
    name: 'CNN International',
    aliases: ['CNN'],
    foreignIds: ['CNNInternational.us'],
  },
  {
    id: 'idxchannel',
    name: 'IDX Channel',
    aliases: ['IDX'],
    logoUrl: 'https://i.imgur.com/xPvrcsr.png',
    liveUrl: 'https://www.idxchannel.com/',
  },
  {
    id: 'nhkworldjapan',
    name: 'NHK World Japan',
    aliases: ['NHK World'],
    foreignIds: ['NHKWorldJapan.jp'],
  },
  {
    id: 'sindonewstv',
    name: 'Sindo News TV',
    aliases: ['Sindo News'],
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/commons/thumb/5/5d/SindoNewsTV_2023.png/960px-SindoNewsTV_2023.png',
  },
];

const FILM_CHANNELS: CatalogEntry[] = [
  { id: 'bioskopindonesia', name: 'Bioskop Indonesia', logoUrl: 'https://i.imgur.com/8gdyddg.png' },
  {
    id: 'celestialmovies',
    name: 'Celestial Movies',
    aliases: ['Celestial Movie'],
    foreignIds: ['CelestialMovies.hk'],
  },
  {
    id: 'cinemax',
    name: 'Cinemax',
    aliases: ['Cinemax Asia'],
    foreignIds: ['CinemaxAsia.sg', 'CinemaxAsia.us'],
  },
  { id: 'galaxy', name: 'Galaxy', logoUrl: 'https://i.imgur.com/205RLbh.png' },
  { id: 'galaxypremium', name: 'Galaxy Premium', logoUrl: 'https://i.imgur.com/oGKtYYG.png' },
  { id: 'hbo', name: 'HBO', aliases: ['HBO Asia'], foreignIds: ['HBOAsia.sg', 'HBOAsia.us'] },
  { id: 'hitsmovies', name: 'HITS Movies', aliases: ['HITS Movie'], foreignIds: ['HITSMovies.sg'] },
  {
    id: 'imc',
    name: 'IMC',
    aliases: ['Indonesia Movie Channel'],
    logoUrl: 'https://i.postimg.cc/RhrVvp29/4r2D8xN.png',
  },
  { id: 'kix', name: 'KIX', foreignIds: ['KIX.hk'] },
  { id: 'tvnmovies', name: 'tvN Movies', foreignIds: ['tvNMoviesAsia.hk', 'tvNMovies.kr'] },
  {
    id: 'zeebioskop',
    name: 'Zee Bioskop',
    aliases: ['ZBioskop'],
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/commons/thumb/6/6b/Zee_Bioskop_(2025).svg/960px-Zee_Bioskop_(2025).svg.png',
    liveUrl: 'https://www.zeebioskop.com/',
  },
];

const CHILDREN_CHANNELS: CatalogEntry[] = [
  {
    id: 'cbeebies',
    name: 'CBeebies',
    aliases: ['CBeebies Asia'],
    foreignIds: ['CBeebies.uk', 'CBeebiesAsia.uk'],
  },
  { id: 'dreamworks', name: 'DreamWorks', foreignIds: ['DreamWorksChannelAsia.us'] },
  {
    id: 'kidstv',
    name: 'Kids TV',
    logoUrl: 'https://i.imgur.com/B5YiUIP.png',
    liveUrl: 'https://www.mncchannels.com/micro/Kids-TV',
  },
  {
    id: 'nickjr',
    name: 'Nick Jr.',
    aliases: ['Nickelodeon Jr', 'Nick Junior'],
    foreignIds: ['NickJrAsia.sg'],
  },
  { id: 'nickelodeon', name: 'Nickelodeon', foreignIds: ['NickelodeonAsia.sg'] },
];

export const PAY_CHANNELS = [
  ...SPORT_CHANNELS,
  ...NEWS_CHANNELS,
  ...FILM_CHANNELS,
  ...CHILDREN_CHANNELS,
];
