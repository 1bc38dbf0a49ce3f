/**
 * The words that a quiz may leave out, as the World English Bible spells them,
 * in kinds whose members could stand in one another's place. Wrong options come
 * from the answer's kind. Words joined by "/" may mean the same thing, so a
 * question never offers two of them. The lists are model-written.
 */
const NAMES = [
  `Adam Cain Abel Noah Abraham/Abram Lot Isaac Ishmael Jacob Esau Laban Joseph
   Moses Aaron Pharaoh Eleazar Balaam Balak Korah Joshua Caleb Gideon Abimelech
   Jephthah Samson Boaz Eli Samuel Saul David Jonathan Abner Joab Absalom Nathan
   Solomon Jeroboam Rehoboam Ahab Elijah Elisha Jehu Asa Jehoshaphat Hezekiah
   Josiah Isaiah Jeremiah Baruch Zedekiah Nebuchadnezzar Daniel Cyrus Darius Ezra
   Zerubbabel Mordecai Haman Jonah Hiram Zadok Jesse Gedaliah Naaman Phinehas`,
  `Peter/Simon/Cephas John James Andrew Philip Thomas Judas Paul Barnabas Silas
   Timothy Titus Stephen Apollos Herod Pilate Caesar Lazarus Nicodemus Cornelius
   Ananias Felix Festus Agrippa Barabbas Zacchaeus`,
  `Sarah/Sarai Hagar Rebekah Rachel Leah Miriam Deborah Delilah Ruth Naomi Hannah
   Michal Abigail Bathsheba Tamar Jezebel Esther Vashti Mary Martha Elizabeth`,
  `Jerusalem/Zion Bethlehem Bethel Hebron Jericho Samaria Shechem Shiloh Gilgal
   Gibeon Gibeah Beersheba Sodom Damascus Tyre Sidon Nineveh Gath Gaza Mizpah`,
  `Nazareth Capernaum Bethany Antioch Caesarea Joppa Ephesus Corinth Athens Rome
   Galilee Judea Macedonia Asia`,
  `Egypt Canaan Babylon Assyria Syria Moab Edom/Seir Midian Persia Ethiopia/Cush
   Lebanon Gilead Bashan Sinai/Horeb`,
  `Judah Benjamin Ephraim Manasseh Reuben Simeon Levi Dan Gad Asher Naphtali
   Issachar Zebulun`,
  `Philistines Egyptians Amorites Canaanites Amalekites Syrians Chaldeans
   Assyrians Midianites Moabites`,
  `Pharisees Sadducees Greeks Romans Samaritans`,
];

const UNCOUNTED = [
  `two three four five six seven eight ten twelve twenty thirty forty fifty
   seventy`,
  `second third fourth fifth sixth seventh eighth ninth`,
  `north south east west`,
  `gold silver bronze/brass/copper iron wood clay linen wool`,
  `bread/food wine oil honey milk salt water blood meat flour/grain/wheat/barley
   incense`,
  `fire/flame wind/storm/whirlwind rain snow hail dew smoke dust/ashes thunder
   lightning darkness light`,
  `sun moon stars heaven/heavens/sky earth/world/land`,
  `famine pestilence/plague captivity war/battle death`,
  `love/kindness/mercy/grace/compassion/goodness faith/faithfulness/truth
   hope/patience/endurance peace joy/gladness wisdom/knowledge/understanding
   righteousness/justice/holiness strength/power/authority glory/honor/majesty
   salvation/life riches/wealth freedom/liberty humility`,
  `anger/wrath/indignation pride shame/reproach sorrow/grief/mourning
   terror jealousy/envy deceit/lies violence poverty folly/foolishness
   trouble/affliction/distress/oppression vanity`,
];

const COUNTED = [
  `lion wolf dog horse donkey camel ox/bull/calf sheep/lamb/ram/flock goat
   serpent/snake eagle/bird/dove fish locust frog`,
  `hand/arm foot eye ear mouth/lip/tongue head/face heart/soul/mind neck bone hair
   finger knee shoulder wing`,
  `father mother son daughter brother sister wife husband friend/neighbor
   enemy/adversary servant`,
  `king/prince/ruler/governor priest/Levite prophet elder scribe shepherd
   soldier/captain apostle/disciple angel/messenger widow thief/robber
   foreigner/stranger teacher singer merchant`,
  `house/temple/sanctuary/palace tent/tabernacle city/village gate/door wall tower
   altar throne prison camp tomb/grave pillar`,
  `mountain/hill valley sea river/brook/stream wilderness/desert field/vineyard
   garden forest cave/pit rock/stone cloud`,
  `sword spear arrow/bow shield chariot staff/rod/scepter trumpet harp net/snare
   yoke chain boat`,
  `cup/bowl lamp/lampstand table bed basket ark crown garment/robe/cloak
   book/scroll/letter sandal ring`,
  `tree/cedar branch root seed fruit/grape/fig vine grass flower thorn leaf`,
  `day/morning night/evening month year hour Sabbath generation`,
  `law/commandment/statute/ordinance/precept/word covenant/promise/oath/vow
   prayer/supplication song sacrifice/offering/gift dream/vision name
   sign/wonder/miracle parable/proverb blessing curse
   sin/iniquity/transgression/wickedness inheritance/reward kingdom/nation
   feast work/deed way/path voice`,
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

function termsOf(list, {isName = false, isCounted = false}) {
  const kinds = isCounted ? [[], []] : [[]];
  for (const joined of list.split(/\s+/)) {
    const words = joined.split('/');
    const forms = isCounted ? [words, words.map(plural)] : [words];
    const sense = forms.flat();
    forms.forEach((spellings, number) => {
      const kind = kinds[number];
      kind.push(...spellings.map((word) => ({word, sense, kind, isName})));
    });
  }
  return kinds.flat();
}

/** Each is `{word, sense, kind, isName}`; `sense` lists the words like it. */
export const TERMS = [
  ...NAMES.flatMap((list) => termsOf(list, {isName: true})),
  ...UNCOUNTED.flatMap((list) => termsOf(list, {})),
  ...COUNTED.flatMap((list) => termsOf(list, {isCounted: true})),
];
