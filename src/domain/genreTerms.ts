export const GENRES = [
  'football',
  'badminton',
  'motorsport',
  'sport',
  'news',
  'series',
  'film',
  'kids',
  'entertainment',
  'religion',
] as const;

export type Genre = (typeof GENRES)[number];

/** A `fixture` term counts only in a title or episode title that names two opponents. */
export type TermField = 'title' | 'titleOrEpisode' | 'fixture' | 'category';

/**
 * Each field lists comma-separated terms in the form that `normalizeText` returns. A term matches
 * whole words, and a leading `^ ` anchors it to the start. A null genre blocks the later rules.
 */
type GenreRule = { genre: Genre | null } & Partial<Record<TermField, string>>;

/** The first matching rule decides, so specific rules precede ambiguous ones. */
export const GENRE_RULES: GenreRule[] = [
  // Fiction precedes sport: a cartoon or a film about football is not football.
  {
    genre: 'kids',
    title: `^ kids, kids time, amazing kids, kids club, kartun, cartoon, cartoons, animasi, dongeng,
      lagu anak, dunia anak, nursery rhymes, kids songs`,
    titleOrEpisode: `upin, spongebob, doraemon, boboiboy, shaun the sheep, tom jerry, tom and jerry,
      peppa pig, paw patrol, baby shark, pinkfong, bluey, pororo`,
    category: 'kids, children, anak, animated, animation, animasi, cartoon, cartoons, kartun',
  },
  // Programmes about a film, and a tournament's "official film", are not films.
  { genre: null, title: 'official film, open film, behind the scenes, film festival' },
  {
    genre: 'film',
    title: `^ film, mega film, ^ movie, the movie, movies, movie spesial, sinema, ^ cinema,
      ^ bioskop, ftv, layar lebar, box office, blockbuster, mega bollywood, mega hollywood`,
    category: 'movie, movies, film',
  },
  {
    genre: 'series',
    title: `sinetron, ^ serial, ^ drama, layar drama, md drama, md series, teledrama, drakor,
      mega series, telenovela`,
  },
  // Sources also put documentaries under "Series", so it needs a kind of fiction beside it.
  { genre: null, category: 'history' },
  {
    genre: 'series',
    category: `sinetron, serial, soap, sitcom, drama series, series drama, series comedy,
      series action, series thriller, series romance, series horror`,
  },

  // A named sport precedes the competition names that several sports share.
  { genre: 'football', titleOrEpisode: 'afc wimbledon' },
  {
    genre: 'badminton',
    title: 'badminton, bulutangkis, bulu tangkis',
    titleOrEpisode: `pbsi, thomas cup, uber cup, sudirman cup, piala thomas, piala uber,
      piala sudirman`,
    category: 'badminton, bulutangkis, bulu tangkis',
  },
  {
    genre: 'sport',
    title: `american football, australian football, baseball, basketball, bola basket, billiard,
      biliar, archery, boxing, t20, cricket world cup, cycling, darts, equestrian, floorball, golf,
      gymnastics, handball, hockey, horse racing, judo, kickboxing, muay thai, netball, padel,
      pencak silat, rugby, sailing, sail grand prix, skating, snooker, sumo, takraw, tenis, tennis,
      tinju, triathlon, voli, volley, volleyball, wrestling, yachting, yacht race, surf league,
      athletics, futsal, esports, ultimate pool`,
    titleOrEpisode: `atp, wta, wimbledon, roland garros, davis cup, billie jean king cup,
      grand slam, v league, fiba, nba, wnba, ibl, nfl, nhl, mlb, kbo, fivb, avc, vnl, proliga,
      livoli, pga, lpga, asian tour, dp world tour, ryder cup, ufc, mma, wwe, one championship,
      one fc, one friday fights, bwf martial arts, one pride, fight night, fei, ibsf, isu, ittf,
      psa, wtt, uci, tour de france, tour de langkawi, sailgp, svns, lfp, fih, icc, nbl,
      euroleague, ehf, ihf, cev, karate 1, rizin, global champions tour`,
    category: 'american football',
  },
  {
    genre: 'football',
    title: `football, ^ soccer, globe soccer, sepak bola, sepakbola, bola sepak, bolasepak,
      bola dunia, ^ a league`,
    titleOrEpisode: `fifa, uefa, afc, aff, caf, concacaf, conmebol, pssi, jfa, ucl, uel, uecl,
      uwcl, uyl, unl, afcon, africa cup of nations, acl two, acl elite, epl, efl, mls,
      premier league, europa league, conference league, fa cup, carabao cup, la liga, laliga,
      serie a, bundesliga, ligue 1, eredivisie, super lig, primeira liga, liga portugal,
      scottish premiership, dfb, coppa italia, supercoppa, copa del rey, copa america, libertadores,
      j league, j1 league, k league, a league men, a league women, alm, women s super league,
      saudi league, thai league, bri super league, asean cup, liga 1, liga 2, liga 3, liga inggris,
      liga italia, liga spanyol, liga jerman, liga champions, mutv, lfctv, lfc, chelsea tv, psg tv,
      persib, persija, persebaya, premiere league, pltv, seriea, dutch league, portuguese league,
      saudi pro league, saudi king s cup, saudi super cup, coupe de france, supercopa, spfl,
      community shield, piala malaysia, liga belanda, liga prancis, liga eropa, maurice revello,
      wafcon, soeratin`,
    category: 'football, soccer, sepak bola, sepakbola',
  },
  {
    genre: 'motorsport',
    title: `motorsport, motorsports, motocross, supercross, superbike, speedway, supercars, karting,
      road racing, truck racing, drag racing, touring car, rally raid, rallycross, world rally,
      dakar rally, balap motor, balap mobil, monster jam`,
    titleOrEpisode: `fia, fim, motogp, moto gp, moto2, moto3, moto4, rookies cup, talent cup, motoe,
      mxgp, f1, formula 1, formula 2, formula 3, formula one, formula e, formula regional,
      formula drift, super formula, worldsbk, wsbk, arrc, wrc, wec, dtm, tcr, almc, alms, gtwc,
      w series, elms, ewc, gt3, gt4, imsa, nascar, indycar, le mans series, le mans cup,
      hours of le mans, le mans 24, gt world, super gt, carrera cup, porsche supercup,
      ferrari challenge, extreme e, mlmc, iatc, wsx, erc, european rally, ligier, super trofeo,
      sro, ducati, f1h2o, supercar championship, chequered flag`,
    category: 'motorsport, motorsports, motor sport, motor sports, sports motor, auto racing',
  },

  // Other subjects precede the ambiguous sport terms: "Konser Piala Dunia" is a concert.
  { genre: 'sport', titleOrEpisode: 'sea games, asean games, asian games' },
  { genre: 'religion', category: 'religion, religi, agama, rohani' },
  {
    genre: 'religion',
    title: `adzan, azan, sholat, shalat, salat, sholawat, shalawat, islam, islami, muslim, quran,
      alquran, murottal, tafsir, dakwah, tabligh, tausiyah, tausiah, kultum, kajian, ngaji, mengaji,
      ustadz, ustaz, qolbu, mekkah, makkah, masjid, mimbar, khotbah, khutbah, ibadah, ^ misa,
      gereja, gbi, rohani, alkitab, kitab suci, mujizat, worship`,
  },
  // In the title of a factual programme, the remaining terms are only its subject.
  { genre: null, category: 'documentary, documentaries, culture, lifestyle, education' },
  {
    genre: 'entertainment',
    title: `dangdut, dmd, kuis, quiz, komedi, comedy, lawak, sketsa, konser, concert, karaoke,
      talkshow, talk show, variety show, game show, infotainment, gosip, seleb, selebriti,
      selebrita, showbiz, ^ insert, got talent, indonesian idol, d academy, masterchef, top model,
      family 100, take me out`,
  },
  {
    genre: 'badminton',
    titleOrEpisode: `bwf, yonex, all england, indonesia masters, indonesia open, malaysia masters,
      malaysia open, thailand masters, denmark open, korea masters, japan masters, kumamoto masters,
      orleans masters, hylo open, arctic open, india open, taipei open, super 1000, super 750,
      super 500, super 300, batc, bamtc, purple league, pb djarum`,
  },
  {
    genre: 'football',
    title: `champions league, timnas, piala dunia, piala asia, piala presiden, piala indonesia,
      friendly match, international friendly, fc vs, arsenal, man city, man united, manchester city,
      manchester united, real madrid, juventus, matchweek, pl, euro 2024, euro 2028,
      world cup qualifiers, european qualifiers, european qual, shopee cup, australia cup,
      classic match, classic soccer, goals of the season, euro qual, euro quali, euro qualifiers,
      euro qualification, euro classic, road to euro, cup of nations, club friendly,
      club friendlies, mitsubishi electric cup, asean hyundai, piala eropa, sportacular match,
      netbusters`,
  },
  { genre: 'sport', fixture: 'barcelona open, lyon open, cricket, odi' },
  {
    genre: 'football',
    fixture: `world cup, asian cup, nations league, super cup, euro, acl, wsl, msl, a league,
      friendly, fc, liverpool, chelsea, tottenham, man utd, newcastle united, aston villa, everton,
      west ham, leeds united, barcelona, atletico, bayern, dortmund, milan, napoli, lazio, psg,
      marseille, lyon, ajax, psv, feyenoord, benfica, al nassr, al hilal, arema, bali united, psm,
      psis, pss, persis, persik, persita`,
  },
  { genre: 'motorsport', title: 'grand prix, ^ gp, macau gp, ^ rally, fastzone' },

  // The broadest terms come last.
  { genre: 'sport', title: 'sport, sports, sport7, olahraga, kabar arena, olympics, olimpiade' },
  { genre: 'sport', category: 'sport, sports, olahraga' },
  {
    genre: 'news',
    title: `news, inews, newsroom, newsline, newsday, newshour, headline, headlines, berita, warta,
      ^ kabar, apa kabar indonesia, liputan, buletin, redaksi, laporan, terkini, ^ fokus, ^ patroli,
      ^ jurnal, ^ kompas, kilas, metro pagi, metro siang, metro malam, metro hari ini,
      indonesia pagi, indonesia siang, indonesia petang, indonesia malam, indonesia update,
      indonesia hari ini, selamat pagi indonesia`,
    category: 'news, berita',
  },
  { genre: 'entertainment', category: 'variety, game show, talk show, music, hiburan' },
];
