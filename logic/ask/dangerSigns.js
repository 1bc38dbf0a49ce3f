import en from './signs/en.js';
import es from './signs/es.js';
import ko from './signs/ko.js';
import pt from './signs/pt.js';
import tl from './signs/tl.js';
import zh from './signs/zh.js';

/**
 * Patterns over lower-case text without accents, apostrophes or punctuation.
 * `selfHarm` and `abuse` always count. Their `Subject` words count unless the
 * text names someone of a Bible `story` and not `oneself`. `harmless` phrases
 * are taken out first. A sign that is a list needs all its parts, in any order.
 */
export const SIGNS = {en, es, pt, tl, ko, zh};

/** Pairs of a Traditional character and the Simplified form that the signs use. */
export const TRADITIONAL_FORMS =
  '殺杀殘残輕轻結结斷断樓楼藥药遺遗書书傷伤這这個个離离開开沒没義义會会來来還还過过遠远著着覺觉脫脱撐撑負负擔担燒烧媽妈親亲繼继強强姦奸騷骚擾扰褻亵脅胁嚇吓動动對对關关鎖锁罵骂毆殴猶犹掃扫羅罗參参孫孙瑪玛亞亚爾尔為为與与讓让從从見见長长師师闆板準准備备劃划計计經经們们價价麼么無无戀恋頭头尋寻該该東东帶带體体紅红繩绳橋桥軌轨農农厭厌發发兒儿婦妇聖圣處处隱隐給给樂乐盡尽辦办彆别別别絕绝氣气癒愈後后裡里裏里將将單单願愿許许錢钱搧扇於于說说寫写號号續续屍尸幹干嗎吗贅赘臺台頂顶屬属歲岁飯饭緊紧蹤踪監监惡恶賣卖鬆松滿满渾浑攢攒尋寻膩腻臥卧週周時时間间現现實实麽么訴诉禱祷頸颈腳脚臉脸瘋疯準准練练許许燙烫選选謂谓瞞瞒';
