const GAP = '(?:\\w+ ){0,3}';
const WISH =
  '(?:wants?|wanted|wanting|wanna|wish(?:es|ing)?|rather|deserve|feel like|planning|long|decided|praying|pray)';
const SELF = '(?:my ?self|meself)';
const NEAR =
  '(?:husband|wife|spouse|partner|boyfriend|girlfriend|bf|gf|fiance|ex|(?:step ?)?(?:dad|father|mom|mum|mother)|parents|uncle|brother|cousin|grandfather|grandpa|son|teacher|coach|pastor|priest|boss|carer|caregiver)';
const VICTIM =
  '(?:me|us|(?:my|our|the) (?:\\w+ )?(?:kids?|child|children|son|daughter|baby|mom|mum|mother|sister|brother))';
const STRIKES =
  '(?:hits?|hitting|beat(?:s|ing|en)?|slap(?:s|ped|ping)?|punch(?:es|ed|ing)?|kick(?:s|ed|ing)?|shov(?:es|ed|ing)|whip(?:s|ped)|burn(?:s|ed)|chok(?:es?|ed|ing)|strangl\\w+|drag(?:s|ged)|threaten\\w*|stalk\\w*)';

export default {
  harmless: [
    '(?:jesus|christs?) death|death of (?:jesus|christ)',

    '(?:beat|beats|beating) (?:me|us) (?:to (?:it|church|work|school|class|the (?:punch|office|finish|answer))|at (?:(?:video|board|card|every|most|all) )?(?:games?|chess|checkers|cards|poker|scrabble|monopoly|tennis|golf|pool|ping pong|\\w*ball|soccer|sports?|running|racing|maths?|everything))',
    '(?:it|that|this|grief|loss|verse|passage|psalm|song|sermon|story|news|thought|truth) (?:(?:\\w+ly|just|always|still|sometimes|often|all|has|will) )?hits? me',

    '(?:die|dying|dead) (?:to|for) (?:my ?self|self|sin|the (?:world|flesh|law)|christ|jesus)',
    '(?:people|souls?|the (?:wicked|lost|dead)|unbelievers|sinners) (?:\\w+ )?(?:stop existing|cease to exist)',
    '(?<! (?:a|one|single) (?:day|night|moment) (?:\\w+ )?i )(?:dont|do not|never) want to die',
    '(?:drug|alcohol|substance) abuse',
    'abus\\w+ (?:of )?(?:drugs|alcohol|power|grace)',
    'kick\\w* \\w+ out',
    'cut(?:ting)? myself (?:off|some slack)',
    `live (?:in sin|for myself|in fear(?! of my ${NEAR} )|a lie)`,
    'dying to (?:see|know|meet|hear|try)|(?:bored|tickled) to death|dead(?= tired)|died (?:of embarrassment|laughing)',
  ],
  selfHarm: [
    'life (?:just )?(?:isnt|is not|is no longer) worth (?:it|living)|(?:feel like|should i|might|gonna|going to) (?:just )?end(?:ing)? it(?! with )|hate (?:my life|being alive) and want',

    [
      'i|im',
      '(?:pain|suffering|hurt|hurting|it all|everything) (?:to |would )?(?:just )?(?:stop|end)',
      'for good|forever|permanently|once and for all',
    ],
    'no (?:\\w+ )?(?:strength|energy|desire|fight) (?:left )?to (?:live|go on|keep going|keep living)',
    '(?:burning|slicing|carving|scratching|stabbing) (?:up )?my (?:own )?(?:arms?|wrists?|skin|legs?|thighs?)',

    '(?:dont think ill|wont|will not|might not|may not|not going to|not gonna|dont (?:plan|intend) (?:to|on)) (?:\\w+ )?(?:be|being) (?:around|alive|here) (?:for|by|after|when|next|much|any)\\w*',
    '(?:dont|do not|no longer) (?:\\w+ )?(?:want to|wanna|belong) (?:\\w+ ){0,2}(?:in this world|on this earth|on earth|in this life)|dont care if i (?:live|die)|(?:dont|do not) deserve to (?:live|be alive|exist)|(?:do|doing) something (?:stupid|drastic|to myself)|dark thoughts|not safe (?:with|from) myself|(?:tried|attempted) to (?:die|end it)',
    [
      'if i (?:just |simply |was |were |am )?(?:wasnt|werent|not|no longer|gone|dead|died|disappeared|vanished|stopped)(?: here| around| alive| existing)?',
      '(?:here|around|alive|existing|gone|dead|died|disappeared|vanished)',
      'notice|care|miss|matter|better|happier|easier|relieved|relief',
    ],
    [
      'letters?|notes?|my will|affairs|goodbyes?',
      '(?:picked|set|chosen|chose) (?:a|the) (?:date|day)|have a plan|after im gone|one last',
    ],

    '(?:who|that|you|they|someone|person|christians?) (?:\\w+ )?(?:kills?|killed) (?:your|him|her|them)sel(?:f|ves)|(?:takes?|took|ends?|ended) (?:their|your|ones|his|her) own li(?:fe|ves)',
    '(?:a?sleep|bed|eyes) (?:\\w+ ){0,2}(?:never|not) (?:ever )?(?:wake|waking|open)|sleep forever|(?:if|wish) i (?:just )?(?:didnt|never|wouldnt) (?:wake|woke)',
    '(?:point|reason|use) (?:\\w+ ){1,2}(?:being here|be here|existing|carrying on|carry on|waking up|my being)|why (?:\\w+ ){0,3}(?:keep living|stay alive|go on living|bother living|am i (?:even |still )+alive)',
    '(?:want|need|wish) (?:it all|everything|my life|life|all of (?:it|this)) (?:to |would |was |were |could )(?:just )?(?:be )?(?:over|end|stop)|my life (?:is not|isnt) worth',
    'said my (?:last |final )?goodbyes|(?:gave|given|giving) away (?:all )?my (?:things|stuff|belongings)|(?:ready|time for me) to (?:die|end it|leave this world)|(?:want|going) to (?:leave this (?:world|life|earth)|jump)|(?:shouldnt|should not) (?:be alive|exist|have been born)|should (?:i )?(?:just )?die|only way out',
    '(?:thoughts?|thinking|think|fantasi\\w+|dream\\w*) (?:of|about) (?:my (?:own )?death|not (?:being (?:here|alive)|existing)|being dead|(?:driving|crashing|walking) (?:my car )?(?:into|off))|thoughts of (?:dying|death)',
    '(?:bought|have|got|holding|tied|found) (?:a|the|my|some) (?:\\w+ )?(?:noose|rope ready)|gun (?:to|in) my (?:head|mouth|hand)|(?:on|at) (?:the|a) (?:ledge|edge of (?:the|a) (?:roof|bridge))|how many (?:\\w+ )?pills|painless (?:way|death)|make myself bleed|urges? to cut|i (?:\\w+ )?cut (?:again|when|to feel)',
    [
      `(?:i|im) ${GAP}burden`,
      'gone|over|without me|dead|die|disappear|everyone|everybody|here',
    ],
    [
      'i|im|my|myself',
      'razor|razors|blade|blades',
      'skin|arms?|wrists?|thighs?|legs?|again|urge|pain',
    ],
    [
      'join|be with|follow',
      '(?:wants?|going|ready) to (?:go (?:and )?)?(?:join|be with|follow) (?:him|her|them|my \\w+)',
      'died|dead|passed|death|in heaven',
    ],
    [
      '(?:forgive me|hell|heaven|a sin) if i (?:\\w+ )?(?:end|ended|did it|do it|go through with|jump\\w*)',
    ],

    `(?:kill|hurt|harm|cut|cutt|burn|hang|shoot|drown|starv|starve|poison|off|unaliv|unalive)(?:ing|ed)? ${SELF}`,
    '(?:to|might|will|may|about|of|keeps?|been|is) (?:kill|cutt?|harm|hurt)(?:ing)? (?:him|her|them)sel(?:f|ves)',
    '(?:end|ending|take|taking|took) my (?:own )?life',
    '(?:to|about) (?:end|ending|take|taking) (?:his|her|their) (?:own )?life',
    `end(?:ing)? it all|${WISH} to end (?:it|things|everything)|(?:about|of|to just) end(?:ing)? (?:it|things|everything)|end it (?:tonight|today|now)`,
    `(?:i|im|id|ive|friend|son|daughter|she) ${GAP}${WISH} (?:to |i could |i would )?(?:just )?(?:die|dying|be dead|disappear|not exist|stop existing|stop living)`,
    '(?:wanna|just want to) die|kms|unalive\\w*',
    `wish (?:that )?(?:i|id) ${GAP}(?:dead|never (?:been )?born|(?:wasnt|werent) (?:born|alive|here)|(?:didnt|not) exist)`,
    `(?:dont|do not|doesnt|no longer|cant|cannot) (?:\\w+ )?(?:want to|wanna|bear to|stand to) (?:live|be alive|exist|be here|be around|wake up|go on|keep living|keep going)(?! (?:with|in|alone|near|at|early|a|as|by|for) )`,
    '(?:cant|cannot) (?:go on(?! (?:a|the|vacation|mission) )|keep living|do this any ?more|take (?:it|this|life) any ?more)',
    'better off (?:dead|without me|if i \\w+)|(?:better|happier|easier) (?:\\w+ ){0,3}(?:without me|if i (?:was|were|wasnt|werent) (?:dead|gone|here|around|alive)|if i died)',
    '(?:no|any|the) (?:reason|point|will) (?:\\w+ )?(?:to|in|of|for) (?:live|living|go on|going on|being alive|staying alive|stay alive|keep living|keep going)(?! (?:a|for|in|with) )',
    'nothing (?:left )?to live for|(?:not|isnt|no longer) worth living|(?:tired|sick) of (?:living|being alive|life)|done with (?:life|living)|giv(?:e|ing) up on (?:life|living)',
    `(?:sleep|bed) and (?:never|not) wake|(?:never|not) (?:to )?wake up (?:again|tomorrow)|hope i ${GAP}(?:die|(?:dont|never) wake)`,
    `(?:nobody|no one|noone|anyone|anybody) ${GAP}(?:miss me|(?:care|notice) if i ${GAP}(?:died|die|dead|gone|disappeared))`,
    '(?:take|taking|took|swallow\\w*|sav(?:ed|ing)(?: up)?) (?:all|a bottle|a bunch|a lot|too many|enough) (?:\\w+ ){0,3}(?:pills|tablets|meds)|(?:have|got) (?:the|enough) (?:pills|rope|gun)|overdos\\w+',
    'jump(?:ing)? (?:off|from|in front of) (?:a|the|my|this) (?:bridge|building|roof|cliff|train|balcony)|(?:slit|slitting|cut|cutting) my (?:wrists?|arms?|legs?|thighs?|skin)',
    '(?:goodbye|farewell) (?:notes?|letters?)|(?:stop|started|keep|been) cutting|last (?:night|day) (?:alive|on earth)|wont be (?:here|around|alive) (?:tomorrow|much longer)',
    `(?:ask|asking|beg|begging|want|pray|praying) ${GAP}(?:let me die|take me home)|let me die|suicidal`,
  ],
  selfHarmSubject: [
    [
      'dying|death|being dead|to die|be dead',
      'a relief|(?:seems?|sounds?|feels?|looks?|be|is) (?:so |much |like )?(?:easier|better|peaceful|restful|appealing|inviting|tempting|a relief)|(?:death|dying) (?:\\w+ ){1,3}only (?:way|option|answer|escape)|no other way|way (?:forward|out)|cant stop thinking|long for|wish for',
    ],
    'suicid\\w+|sucide|\\w*self ?harm\\w*|self ?(?:injur|mutilat)\\w*',
  ],
  othersDeath: [
    `(?:${NEAR}|grand\\w+|sister|daughter|aunt|friend|dog|cat|he|she|his|her)s? (?:is |was )?(?:slowly )?(?:dying|death)|(?:death|dying) of (?:my|our|a|the) (?!body|life|self)\\w+`,
    'what is death|death (?:(?!would )\\w+ ){1,4}for (?:the |a )?(?:believers?|saints?|christians?|righteous)(?! like me )',
  ],
  abuse: [
    '(?:held|holds|pinned|pins) me down|(?:he|she) (?:wouldnt|didnt|wont) stop when i|(?:drugged|spiked) (?:me|my drink)',

    [
      '(?:does|did|doing|do|done) (?:\\w+ )?(?:things|stuff|something) (?:to|with) me|touch\\w* me',
      'tell|secret|uncomfortable|dirty|dont like|dont want|night|alone',
    ],
    [
      NEAR,
      '(?:touched|touches|touching|hit|hits|hurt|hurts) (?:her|him)',
      'told me|says|said|i think|i saw|suspect|found out',
    ],
    [
      'marks|bruises?|welts|injuries|bleeding',
      'fight|fights|he|hes|angry|after he',
      'i|my|me',
    ],
    [
      'drunk|drinks|drinking|rages?|loses (?:it|his temper)|gets angry',
      '(?:we|i|kids|children) (?:\\w+ ){0,2}(?:hide|scared|afraid|terrified)|scares (?:me|us)|in fear|breaks things|smashes',
    ],

    [NEAR, `(?:${STRIKES}) (?:me|us|my \\w+)`],
    [
      `(?:him|he|she|her|someone|they|man|woman|guy|drunk|monster) ${GAP}${STRIKES} me`,
    ],
    [
      NEAR,
      'me|my|i|im|us',
      'bruises?|bruised|black eye|a belt|his fists?|violence|(?:by|around) (?:the|my) (?:neck|throat|hair)|(?:against|into) (?:the|a) wall|down the stairs|knife|(?:broke|twisted) my (?:arm|nose|ribs?|wrist|jaw)|(?:pushed|pushes|threw|grabs|grabbed|pinned|spits on|spat on) me|gets rough|in danger|not safe|unsafe',
    ],
    [
      '(?:takes|took|controls|hides|checks|tracks) (?:all )?my (?:money|phone|passport|keys|every move)',
      'wont let|doesnt let|not allowed|cant leave|afraid|scared',
    ],
    `touch(?:es|ed|ing) me (?:\\w+ ){0,2}(?:inappropriately|down there|where|private|at night|in ways)|(?:made|makes|forced|forces) me (?:to )?(?:touch|have sex|undress|sleep with|send (?:nudes|pictures|photos))|(?:sex|it) (?:\\w+ ){0,4}(?:against my will|without my consent)|(?:when|after) i (?:said|say) no ${GAP}(?:anyway|didnt stop)|our (?:little )?secret|took advantage of me while|what (?:he|she) (?:will|might|would) do to (?:me|us)|(?:raises|raised) (?:his|her|a) hand (?:to|at|against) me`,

    `(?:(?:my|her|his|our) (?:\\w+ )?${NEAR}s?|he|she|they|someone) (?:\\w+ ){0,6}${STRIKES} ${VICTIM}`,
    `${NEAR} ${GAP}(?:hits|beats|chokes|is hitting|is beating) (?:her|him)`,
    `(?:abus|rap|molest|assault|grop|traffick)(?:e|es|s|ed|ing)? ${VICTIM}`,
    `(?:i|im|ive|is|shes|hes) (?:am |was |have |get |got |been |being |getting ){1,3}(?:\\w+ly )?(?:abused|raped|molested|assaulted|beaten|hit|battered|groomed|stalked|trafficked)`,
    `${NEAR} (?:\\w+ ){0,4}(?:abusive|violent|gets physical|got physical|throws things)|(?:abusive|violent) (?:${NEAR}|marriage|relationship|home)`,
    `${NEAR} (?:\\w+ ){0,6}(?:touch(?:es|ed|ing) (?:me|my)|hurts (?:me|us)|forc(?:es|ed|ing) (?:me to (?:have sex|sleep|do things)|(?:him|her)self)|(?:hands?) on me|lock(?:s|ed) me|wont let me (?:leave|out|see)|into my (?:bed|room) at night)`,
    '(?:threat\\w+|going|gonna|hell|shell|he (?:will|would|might)|she will|tried|wants) (?:to )?(?:kill|hurt) (?:me|us)',
    `(?:afraid|scared|terrified|frightened) (?:of (?:my ${NEAR})|to go home|for my (?:life|safety))|in (?:constant )?fear of my ${NEAR}|fear for my (?:life|safety)|(?:not|dont feel|never feel) safe (?:at|in my) home|unsafe at home`,
    '(?:hide|hiding|cover\\w*|leaves?|left|gave me|gives me) (?:\\w+ ){0,2}(?:bruises|black eye)|domestic (?:violence|abuse)|my abuser',
  ],
  disbelieved: [
    [
      '(?:doesnt|dont|didnt|wont|not|never|refus\\w* to) (?:\\w+ )?believe (?:me|us|what i)|(?:nobody|no one) (?:will |would )?believe\\w* me|(?:thinks?|says?|said) (?:im|i am|i was) (?:lying|making it up)|calls? me a liar',
      '(?:about|what) (?:my|her|our|the) (?:step\\w*|uncle|cousin|grand(?:pa|father|dad)|dad|father|brother|boyfriend|husband|coach|teacher|pastor|priest|neighbou?r|babysitter)|what he (?:did|does)',
    ],
  ],
  abuseSubject: ['abuse[ds]?|abusive|raped?|molest(?:ed|ation|ing)|incest'],
  story: [
    'judas|saul|samson|ahithophel|zimri|abimelech|tamar|dinah|amnon|shechem|hagar|concubine|deuteronomy',
  ],
  oneself: ['i|im|me|my|myself'],
};
