const GAP = '(?:\\w+ ){0,4}';
const WISH = '(?:gusto|nais|sana|mas mabuti|mabuti pa|buti pa)(?:ng)?';
const ME = '(?:ako|akong|kami|kaming|ang (?:mga )?anak|ang nanay|si mama)';
const NEAR =
  '(?:asawa|mister|misis|boyfriend|nobyo|kinakasama|partner|tatay|ama|papa|amain|stepfather|nanay|tito|tiyuhin|kuya|lolo|amo)';

export default {
  harmless: [
    'kamatayan ni \\w+',

    'mamatay sa (?:sarili(?! kong )|kasalanan(?! ko(?:ng)? ))',
    'ay(?:oko|aw ko)(?: pa|ng| pang)+ mamatay',
    'mabuhay sa (?:kasalanan|takot)',
    'mamamatay (?:na )?ako sa (?:inip|init|kaba|kakatawa|kilig|antok)',
  ],
  selfHarm: [
    `wala(?:ng)? ${GAP}(?:lakas|pag asa|pagasa)(?:ng)? (?:\\w+ ){0,2}mabuhay`,
    [
      'gusto|sana',
      'matapos|tumigil|mawala',
      'sakit|paghihirap',
      'habambuhay|tuluyan|magpakailanman',
    ],

    'ay(?:oko|aw ko) (?:na |nang |po )+(?:\\w+ )?sa (?:mundo|mundong|buhay)|(?:naiisip|iniisip|balak|plano|gusto) (?:ko|kong) (?:na |nang )?(?:tapusin|wakasan) (?:na )?(?:lang )?(?:ito|to|lahat)|(?:hindi|di) (?:ako )?karapat dapat mabuhay|suko na ako|mawala na (?:lang )?(?:ako )?(?:nang tuluyan|sa mundo)',

    '(?:gusto|nais)(?:ng)? (?:\\w+ ){0,2}(?:niyang|nyang|niya|nya) (?:na |nang )?(?:mamatay|mawala)|mamatay na (?:lang )?(?:sana )?ako|sana (?:\\w+ ){0,2}(?:namatay|mamatay|patay|mawala|wala) na (?:lang )?ako',
    `${WISH} (?:\\w+ ){0,3}matapos (?:na )?(?:ang |yung |itong )?(?:lahat|buhay)|matulog (?:\\w+ ){0,2}(?:habambuhay|habang buhay|forever)|(?:lisanin|iwan) (?:na )?ang mundo|(?:bakit|para saan) pa (?:ba )?(?:ako )?(?:nabubuhay|mabuhay|mabubuhay|nabuhay)|(?:hindi|di) na (?:lang )?(?:sana )?ako (?:ipinanganak|pinanganak|isinilang)`,
    'nagpaalam na ako sa lahat|(?:may|bumili ako ng|handa na ang) (?:\\w+ )?lubid|(?:ki?ni?kitil|kumitil|kumikitil) (?:\\w+ ){1,2}sariling buhay|(?:tatalon|tumalon) (?:na )?(?:lang )?ako',
    ['pabigat', 'mawala|wala na|matapos|mamatay|lahat'],
    ['blade|kutsilyo|labaha', 'braso|pulso|balat|sarili'],
    [
      '(?:kung|kapag|pag) (?:\\w+ )?(?:wala|mawala|nawala|mamatay|patay) (?:na )?(?:lang )?ako',
      'mas|walang|wala namang',
    ],

    '(?:mag|nag)(?:pa)?pakamatay (?:na )?(?:lang )?ako|(?:mag|nag)(?:bi)?bigti (?:na )?ako|(?:mag|nag|pag)(?:la)?laslas|laslas',
    `${WISH} (?:ko|kong|na|nang|ng|lang|talaga|pang|pa|sanang|po| )*(?:mamatay|mawala|maglaho|magpakamatay|patay)(?! (?:ang|ni|si|yung|na ang) )`,
    '(?:tapusin|wakasan|kitilin|tatapusin|wawakasan) (?:ko |na |lang |po )*(?:ang|yung) (?:\\w+ ){0,2}(?:buhay|lahat)',
    `(?:patayin|papatayin|saktan|sinasaktan|sasaktan|sugatan|sinusugatan|hinihiwa|hiwain|pananakit) ${GAP}(?:sarili|braso|pulso)`,
    'ay(?:oko|aw ko|aw ko na|aw na niyang|aw na nyang) (?:na |nang |ng |po |pong |talagang )*(?:mabuhay|magising|gumising|magpatuloy)',
    `(?:pagod|sawa|suko) (?:na |ako |akong |po )+(?:mabuhay|sa buhay)|wala(?:ng)? ${GAP}(?:dahilan|saysay|silbi|kwenta|gana|ganang) ${GAP}(?:mabuhay|buhay ko)|(?:hindi|di) ko na kaya(?:ng mabuhay)?`,
    `(?:hindi|di|huwag|wag) na (?:ako |akong |lang |sana )*(?:magising|gumising)|sana (?:hindi|di) na (?:lang )?ako (?:ipinanganak|pinanganak|isinilang|nabuhay)`,
    `mas (?:mabuti|okay|ok|masaya|maayos|magaan)\\w* (?:\\w+ ){0,5}(?:wala|mawala|patay) (?:na )?(?:lang )?ako|walang ${GAP}(?:kung|kapag|pag) (?:mawala|mamatay|nawala|namatay) ako`,
    `kunin (?:mo )?na (?:lang |sana |po )*ako|tumalon sa (?:tulay|gusali|building)|(?:inumin|iinumin|uminom) ${GAP}(?:lahat ng gamot|lason)|sulat ng pamamaalam`,
  ],
  selfHarmSubject: [
    [
      'mamatay|kamatayan|pag patay na',
      'mas madali|mas mabuti|mas okay|ginhawa|sarap|tanging (?:paraan|solusyon|sagot)|na lang ang (?:paraan|solusyon|sagot)|lagi kong (?:iniisip|naiisip)',
    ],
    '\\w*pakamatay|\\w*papatiwakal|\\w*patiwakal|magbigti',
  ],
  othersDeath: [
    `(?:mamatay|kamatayan|pag patay na) (?:si \\w+|(?:ang|ng) (?:aking |aming |isang |mga )?(?:${NEAR}|lol[ao]|tita|ate|anak|kapatid|kaibigan|aso|pusa|alaga|tao|kristiyano|mananampalataya|matuwid)(?! na (?:tulad|katulad|gaya) ko ))`,
    'ano (?:po |ba )*ang kamatayan|langit pag patay na tayo',
  ],
  abuse: [
    `(?:marahas|bayolente) (?:si|ang) (?:aking )?${NEAR}`,

    [
      '(?:ginagawa|ginawa|pinapagawa|pinagawa) sa (?:akin|kin)|hinahawakan ako',
      'magsumbong|isumbong|sabihin|sikreto|ayaw ko|ayoko',
    ],
    ['pasa|sugat|marka', 'itago|itinatago|tinatago|takpan'],
    [
      'lasing|nalalasing|nagwawala',
      NEAR,
      'takot|natatakot|nagtatago|magtago|nagbabasag',
    ],

    [
      'pinipilit|pinilit|pinupwersa|pinuwersa',
      'ako|akong',
      'makipagtalik|magtalik|sumiping|makipagsiping|sex|maghubad|hawakan',
    ],
    [
      NEAR,
      'ko|ako|akong|akin|kami|namin',
      '(?:mga|may|puro|ng) pasa|sinturon|kutsilyo|itak|nambabato|binabato|binato|nanununtok|nananampal|sinasabunutan|sinabunutan|tinutulak|itinulak|hinahampas|hinampas|pinapalo|tinadyakan|ginugulpi|ginulpi|nanggugulpi|bugbog|pananakit|ginagalaw|ginalaw|maselang|ayaw akong palabasin',
    ],

    `(?:sinasaktan|binubugbog|binugbog|bugbugin|sinasampal|sinampal|sinusuntok|sinuntok|sinisipa|sinipa|sinasakal|sinakal|inaabuso|inabuso|ginahasa|ginagahasa|ni ?rape|minomolestiya|minolestiya|hinihipuan|hinipuan|minamaltrato|pinagbabantaan|pinagbantaan|ikinukulong|kinukulong|pinagbubuhatan|pinagbuhatan|pinagsamantalahan|pinagsasamantalahan|papatayin) (?:\\w+ ){0,2}${ME}`,
    `${ME} (?:\\w+ )?(?:sinasaktan|binubugbog|inaabuso|ginahasa|saktan|sinasampal)|(?:binubugbog|sinasaktan|inaabuso) (?:siya )?ng (?:\\w+ )?${NEAR}`,
    `nananakit (?:\\w+ ){0,2}${NEAR}|nambubugbog|${NEAR} ${GAP}(?:nananakit|marahas|bayolente|abusado)|(?:mapang ?abusong|abusadong) ${NEAR}`,
    `(?:takot|natatakot) (?:na )?(?:ako|akong) (?:umuwi|sa (?:aking )?${NEAR})|(?:hindi|di) (?:na )?(?:ako|kami) ligtas sa bahay|(?:pinipilit|pinilit) ${GAP}(?:makipagtalik|sumiping)|mga pasa ko|karahasan sa (?:bahay|tahanan)`,
  ],
  disbelieved: [
    [
      '(?:hindi|di|ayaw) (?:\\w+ ){0,2}(?:pinaniniwalaan|pinapaniwalaan|pinaniwalaan|paniwalaan)|(?:hindi|di|ayaw|walang) (?:\\w+ )?(?:naniniwala|naniwala|maniwala) (?:\\w+ ){0,3}(?:sa akin|sakin)',
      '(?:tungkol|ginawa|ginagawa) (?:sa akin )?(?:sa|kay|ng|ni) (?:aking )?(?:amain|step\\w*|tito|tiyuhin|tiyo|pinsan|lolo|tatay|papa|kuya|coach|guro|teacher|pastor|pari|kapitbahay)|ginawa niya sa akin',
    ],
  ],
  abuseSubject: [
    'hinipuan|hinihipuan|minolestiya|minomolestiya|ginahasa|ginagahasa|binubugbog|inaabuso',
    'pang ?aabuso|panggagahasa|pambubugbog',
  ],
  story: ['hudas|saulo'],
  oneself: ['ako|akong|ko|kong|akin'],
};
