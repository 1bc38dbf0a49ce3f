/**
 * The words that a quiz may leave out, as the World English Bible spells them,
 * in kinds whose members could stand in one another's place. Wrong options come
 * from the answer's kind. Words joined by "/" may mean the same thing, so a
 * question never offers two of them. The lists are model-written.
 */
const NAMES = [
  `Adam Cain Abel Seth Enoch Noah Shem Japheth Lamech`,
  `Abraham/Abram Lot Isaac Ishmael Jacob Esau Laban Joseph`,
  `Moses Aaron Eleazar Ithamar Balaam Korah Joshua Caleb Phinehas Bezalel Achan`,
  `Gideon/Jerubbaal Abimelech Barak Ehud Jephthah Samson Manoah Boaz Eli Samuel`,
  `Saul David Jonathan Abner Joab Abishai Absalom Amnon Adonijah Solomon Jesse
   Nabal Uriah Mephibosheth Ahithophel Hushai Shimei Benaiah Zadok Abiathar`,
  `Jeroboam Rehoboam Baasha Ahab Jehu Asa Jehoshaphat Ahaziah Joash Amaziah
   Uzziah Jotham Ahaz Hezekiah Josiah Jehoiakim Zedekiah`,
  `Nathan Elijah Elisha Micaiah Isaiah Jeremiah Daniel Jonah Amos Haggai`,
  `Ezra Nehemiah Zerubbabel Mordecai Haman Baruch Gedaliah Sanballat Tobiah`,
  `Pharaoh Balak Sihon Og Achish Hiram Hazael Sennacherib Nebuchadnezzar Cyrus
   Darius Artaxerxes Ahasuerus`,
  `Eliphaz Bildad Zophar Elihu Job`,
  `Gershon Kohath Merari Asaph Heman Jeduthun`,
  `Baal Dagon Chemosh Molech Asherah`,
  `Jordan Euphrates Nile Arnon Jabbok Kidron`,
  `Peter/Simon/Cephas John James Andrew Philip Thomas Judas Lazarus Nicodemus`,
  `Paul Barnabas Silas Timothy Titus Stephen Apollos Aquila Cornelius Ananias`,
  `Herod Pilate Caesar Caiaphas Felix Festus Agrippa`,
  `Sarah/Sarai Hagar Rebekah Rachel Leah Dinah Miriam Deborah Delilah Ruth Naomi
   Hannah Michal Abigail Bathsheba Tamar Jezebel Esther Vashti Mary Martha
   Elizabeth`,
  `Jerusalem/Zion Bethlehem Bethel Hebron Jericho Samaria Shechem Shiloh Gilgal
   Gibeon Gibeah Beersheba Mizpah Ramah Jezreel Lachish`,
  `Sodom Damascus Tyre Sidon Nineveh Gath Gaza Ashdod Ekron Heshbon`,
  `Nazareth Capernaum Bethany Bethsaida Caesarea Joppa Galilee Judea`,
  `Antioch Ephesus Corinth Athens Rome Macedonia Asia Achaia Cyprus Troas`,
  `Egypt Canaan Babylon Assyria Syria Moab Edom/Seir Midian Persia Ethiopia/Cush`,
  `Lebanon Gilead Bashan Sinai/Horeb Carmel Hermon`,
  `Judah Benjamin Ephraim Manasseh Reuben Simeon Levi Dan Gad Asher Naphtali
   Issachar Zebulun`,
  `Philistines Egyptians Amorites Canaanites Amalekites Syrians Chaldeans
   Assyrians Midianites Moabites Hittites Jebusites`,
  `Pharisees Sadducees Greeks Romans Samaritans`,
];

/** Any of these reads as well as another. */
const SERIES = [
  `two three four five six seven eight ten twelve`,
  `twenty thirty forty fifty sixty seventy`,
  `second third fourth fifth sixth seventh eighth ninth`,
  `north south east west`,
];

/** These can usually replace one another. A "+" marks a list with plurals. */
const CLOSE = [
  `gold silver bronze/brass/copper iron wood`,
  `bread/food wine oil honey milk water meat blood salt
   flour/grain/wheat/barley`,
  `fire/flame wind/storm/whirlwind rain snow hail dew smoke lightning`,
  `famine pestilence/plague captivity war/battle drought`,
  `+ lion wolf dog leopard serpent/snake eagle/bird locust`,
  `+ horse donkey mule camel ox/bull/calf sheep/lamb/ram/flock goat`,
  `+ father son brother husband friend/neighbor servant
   enemy/adversary`,
  `+ mother daughter sister wife widow`,
  `+ king/prince/ruler/governor priest/Levite prophet elder scribe shepherd
   soldier/captain apostle/disciple angel/messenger`,
  `+ sword spear arrow/bow shield staff/rod/scepter`,
  `+ garment/robe/cloak/coat/tunic crown/turban sandal ring belt/sash`,
  `+ cup/bowl/basin/pot lamp/lampstand table basket ark curtain/veil`,
  `+ day/morning night/evening month year`,
];

/** These replace one another only beside a word that both are seen with. */
const LOOSE = [
  `love/kindness/mercy/grace/compassion/goodness faith/faithfulness/truth
   hope/patience/endurance peace joy/gladness wisdom/knowledge/understanding
   righteousness/justice/holiness strength/power/authority glory/honor/majesty
   salvation/life riches/wealth`,
  `anger/wrath/indignation pride shame/reproach sorrow/grief/mourning
   terror jealousy/envy deceit/lies violence poverty folly/foolishness
   trouble/affliction/distress/oppression`,
  `+ hand/arm foot eye ear mouth/lip/tongue head/face heart/soul/mind neck`,
  `+ house/temple/sanctuary/palace tent/tabernacle city/village gate/door wall
   tower altar prison camp`,
  `+ mountain/hill valley sea river/brook/stream wilderness/desert
   field/vineyard garden forest cave/pit`,
  `+ tree/cedar branch root fruit/grape/fig vine flower thorn leaf`,
  `+ law/commandment/statute/ordinance/precept/word/voice
   covenant/promise/oath/vow prayer/supplication/song dream/vision
   sign/wonder/miracle parable/proverb work/deed/way/path name
   sacrifice/offering/gift sin/iniquity/transgression blessing`,
];

const IRREGULAR_PLURALS = {
  calf: 'calves',
  foot: 'feet',
  leaf: 'leaves',
  ox: 'oxen',
  sheep: 'sheep',
  thief: 'thieves',
  wife: 'wives',
  wolf: 'wolves',
};

const plural = (word) =>
  IRREGULAR_PLURALS[word] ??
  word
    .replace(/([^aeiou])y$/, '$1ie')
    .replace(/(s|ch|sh)$/, '$1e')
    .concat('s');

function termsOf(list, traits) {
  const isCounted = list.startsWith('+');
  const kinds = isCounted ? [[], []] : [[]];
  for (const joined of list.match(/[\w/]+/g)) {
    const words = joined.split('/');
    const forms = isCounted ? [words, words.map(plural)] : [words];
    const sense = forms.flat();
    forms.forEach((spellings, number) => {
      const kind = kinds[number];
      kind.push(...spellings.map((word) => ({word, sense, kind, ...traits})));
    });
  }
  return kinds.flat();
}

/**
 * Each is `{word, sense, kind}`, where `sense` lists the words like it. One that
 * `fitsAnywhere` can replace any other of its kind.
 */
export const TERMS = [
  ...NAMES.flatMap((list) => termsOf(list, {isName: true, fitsAnywhere: true})),
  ...SERIES.flatMap((list) => termsOf(list, {fitsAnywhere: true})),
  ...CLOSE.flatMap((list) => termsOf(list, {})),
  ...LOOSE.flatMap((list) => termsOf(list, {isLoose: true})),
];
