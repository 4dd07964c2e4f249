import type { CatalogEntry } from './types';

export const NATIONAL_CHANNELS: CatalogEntry[] = [
  {
    id: 'antv',
    name: 'ANTV',
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/commons/thumb/2/2e/Antv_logo.svg/960px-Antv_logo.svg.png',
    liveUrl: 'https://www.antvklik.com/',
  },
  {
    id: 'btv',
    name: 'BTV',
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/commons/thumb/2/22/BTV_%28Indonesia%29_logo_%282025%29.svg/960px-BTV_%28Indonesia%29_logo_%282025%29.svg.png',
    liveUrl: 'https://www.beritasatu.tv/',
  },
  {
    id: 'cnbcindonesia',
    name: 'CNBC Indonesia',
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/commons/thumb/5/51/CNBC_Indonesia_2025.svg/960px-CNBC_Indonesia_2025.svg.png',
    liveUrl: 'https://www.cnbcindonesia.com/',
  },
  {
    id: 'cnnindonesia',
    name: 'CNN Indonesia',
    logoUrl: 'https://i.imgur.com/l0JyOrm.png',
    liveUrl: 'https://www.cnnindonesia.com/',
  },
  {
    id: 'daaitv',
    name: 'DAAI TV',
    logoUrl: 'https://i.imgur.com/YC7JCHo.png',
    liveUrl: 'https://www.daaitv.co.id/',
  },
  { id: 'dmitv', name: 'DMI TV', aliases: ['Tawaf TV'], liveUrl: 'https://www.dmitv.id/' },
  {
    id: 'garudatv',
    name: 'Garuda TV',
    logoUrl: 'https://i.imgur.com/sXsAcZ3.png',
    liveUrl: 'https://www.garuda.tv/',
  },
  {
    id: 'gtv',
    name: 'GTV',
    aliases: ['Global TV'],
    logoUrl: 'https://i.imgur.com/jjuKnYs.png',
    liveUrl: 'https://www.gtv.id/',
  },
  {
    id: 'indosiar',
    name: 'Indosiar',
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/commons/thumb/c/c8/Indosiar_2015.svg/960px-Indosiar_2015.svg.png',
    liveUrl: 'https://www.indosiar.com/',
  },
  {
    id: 'inews',
    name: 'iNews',
    aliases: ['iNews TV'],
    logoUrl: 'https://i.imgur.com/M2R3lfg.png',
    liveUrl: 'https://www.inews.id/',
  },
  {
    id: 'jaktv',
    name: 'Jak TV',
    logoUrl: 'https://i.imgur.com/xyLLLOi.png',
    liveUrl: 'https://jak-tv.com/',
  },
  {
    id: 'kompastv',
    name: 'Kompas TV',
    logoUrl: 'https://i.imgur.com/bD6UHeZ.png',
    liveUrl: 'https://www.kompas.tv/',
  },
  {
    id: 'mdtv',
    name: 'MDTV',
    aliases: ['NET.', 'NET TV'],
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/commons/thumb/8/89/MDTV_logo.svg/960px-MDTV_logo.svg.png',
    liveUrl: 'https://mdtelevision.com/',
  },
  { id: 'mentaritv', name: 'Mentari TV', logoUrl: 'https://i.imgur.com/QkTgy1M.png' },
  {
    id: 'metrotv',
    name: 'Metro TV',
    logoUrl: 'https://i.imgur.com/QnU70NI.png',
    liveUrl: 'https://www.metrotvnews.com/',
  },
  {
    id: 'mnctv',
    name: 'MNCTV',
    logoUrl: 'https://i.imgur.com/SK8pjQy.png',
    liveUrl: 'https://m.rctiplus.com/tv/mnctv',
  },
  {
    id: 'moji',
    name: 'Moji',
    aliases: ['Moji TV', 'O Channel'],
    logoUrl: 'https://i.imgur.com/mM9zapJ.png',
    liveUrl: 'https://moji.id/',
  },
  {
    id: 'nusantaratv',
    name: 'Nusantara TV',
    logoUrl: 'https://i.imgur.com/viun5hj.png',
    liveUrl: 'https://www.nusantaratv.com/',
  },
  {
    id: 'rcti',
    name: 'RCTI',
    logoUrl: 'https://i.imgur.com/iLFx8ia.png',
    liveUrl: 'https://www.rcti.tv/',
  },
  {
    id: 'rtv',
    name: 'RTV',
    aliases: ['Rajawali TV', 'Rajawali Televisi'],
    logoUrl: 'https://i.imgur.com/dlsv1sl.png',
    liveUrl: 'https://www.rtv.co.id/',
  },
  {
    id: 'sctv',
    name: 'SCTV',
    logoUrl: 'https://i.imgur.com/EMmOvnQ.png',
    liveUrl: 'https://www.sctv.co.id/',
  },
  {
    id: 'sinpotv',
    name: 'Sin Po TV',
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/commons/thumb/e/e8/Sin_Po_TV.svg/960px-Sin_Po_TV.svg.png',
    liveUrl: 'https://tv.sinpo.id/',
  },
  {
    id: 'transtv',
    name: 'Trans TV',
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/en/thumb/6/62/Trans_TV_2013.svg/960px-Trans_TV_2013.svg.png',
    liveUrl: 'https://www.transtv.co.id/',
  },
  {
    id: 'trans7',
    name: 'Trans7',
    logoUrl: 'https://i.imgur.com/fAbGImS.png',
    liveUrl: 'https://www.trans7.co.id/',
  },
  {
    id: 'tvone',
    name: 'tvOne',
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/commons/thumb/9/91/TvOne_2023.svg/960px-TvOne_2023.svg.png',
    liveUrl: 'https://www.tvonenews.com/',
  },
  {
    id: 'tvri',
    name: 'TVRI',
    aliases: ['TVRI Nasional'],
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/commons/thumb/e/eb/TVRILogo2019.svg/960px-TVRILogo2019.svg.png',
    liveUrl: 'https://tvri.go.id/',
  },
  {
    id: 'tvrisport',
    name: 'TVRI Sport',
    logoUrl:
      'https://upload.wikimedia.org/wikipedia/commons/thumb/9/9e/TVRI_Sport_2022.svg/960px-TVRI_Sport_2022.svg.png',
  },
];
