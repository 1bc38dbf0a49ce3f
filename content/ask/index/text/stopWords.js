/**
 * Function words and the frames of a question ("what does the Bible say
 * about"), without accents. They say nothing of its subject.
 */
const wordSet = (words) => new Set(words.trim().split(/\s+/));

export const STOP_WORDS = {
  en: wordSet(`
    a about according actually advice after all also am an and any anyone
    anything are aren art as at be because been being bible biblical but by can
    cannot cant concerning could couldn d did didn do does doesn doesnt doing
    don dont dost doth during each else even ever explain for from get gets
    getting got had hadn has hasn hast hath have haven having he her here hers
    him his how however i if im in instances into is isn it its ive just ll lo m
    may me mean meaning meant might mine much must my no nor not of ok okay on
    onto or our ours passage passages please re really regarding s said saith
    say saying says shall shalt she should shouldn so some someone something
    still such t tell than that the thee their theirs them then there thereof
    therefore these they thine thing things this those thou though thus thy to
    too unto up upon us ve verse verses very was wasn way we were weren what
    whatever whats when where whether which while who whom whose why will wilt
    with would wouldn ye yet you your yours`),
  es: wordSet(`
    a acerca al algo alguien algun alguna algunas alguno algunos ante aquel
    aquella aquello aquellos asi aun aunque biblia biblico cada como con cual
    cuales cuando cuanta cuantas cuanto cuantos cosa cosas de debe debemos deben
    deberia debo decir del desde dice dicen dijo donde durante e el ella ellas
    ello ellos en entonces entre era eran eres es esa esas ese eso esos esta
    estaba estaban estamos estan estar estas este esto estos estoy explica fue
    fuera fueron ha habia habian haber hace hacer hago han has hasta hay he
    hemos hizo la las le les lo los mas me mi mia mio mis mucho muy ni no nos
    nosotros nuestra nuestras nuestro nuestros o os para pasaje pero podemos
    podria por porque puede pueden puedo pues que quien quienes realmente se sea
    segun ser sera seran si sido significa sin sino sobre somos son soy su sus
    tambien tan te tenemos tener tengo ti tiene tienen toda todas todo todos tu
    tus u un una unas uno unos usted ustedes versiculo versiculos vosotros
    vuestra vuestro vuestros y ya yo tenia tenian tuve tuvieron tuvo va voy`),
  pt: wordSet(`
    a acerca acordo ainda algo alguem algum alguma algumas alguns ao aos aquela
    aquele aqueles aquilo as assim ate biblia biblico cada coisa coisas com como
    da das de dela delas dele deles desde deve devem devemos deveria devo disse
    diz dizem dizer do dos durante e ela elas ele eles em entao entre era eram
    es essa essas esse esses esta estamos estao estar estas estava estavam este
    estes estou eu explique faco fala faz fazer fez foi foram fosse ha havia
    isso isto ja lhe lhes mais mas me mesmo meu meus mim minha minhas muito na
    nao nas nem no nos nossa nossas nosso nossos num numa o onde os ou para
    passagem pela pelas pelo pelos pode podem podemos pois por porem porque
    posso pra quais qual quando quantas quanto quantos que quem realmente sao se
    seja sem ser sera serao seu seus significa sobre somos sou sua suas tambem
    tao te tem temos tenho ter teu teus ti tinha toda todas todo todos tu tua
    tuas um uma versiculo versiculos voce voces vos vossa vosso vossos teve
    tinham tive tiveram vai vou`),
  tl: wordSet(`
    akin aking ako akong alin aling amin aming ang ano anong anu at atin ating
    ay ayon ba baga bakit bang bawat biblia bibliya daw dahil dapat din dito
    doon ga gagawin ganito gaano gawin gayon habang hanggang hindi huwag ibig
    ikaw ilan ilang inyo inyong isa isang ito itong iyan iyo iyon iyong ka kahit
    kailan kailangan kailangang kami kaming kang kanila kanilang kanino kaniya
    kaniyang kanya kanyang kapag kay kaya kayo kayong kina ko kong kundi kung
    lahat lamang lang maaari maaaring mag maging man mang may mayroon mga mo
    mong mula na naging naman namin naming nang nasa natin nating ng nga ngunit
    ni nila nilang nina ninyo ninyong nito niya niyang noon noong o pa paano
    pag pagiging pala pang para po puwede puwedeng pwede pwedeng raw rin sa saan
    sabi sabihin sapagkat si sila silang sina sinabi sinasabi sino sinong siya
    siyang t talaga talagang talata tayo tayong tungkol upang y yaon yung`),
};

/** Whole Korean words, with or without a particle. */
export const KOREAN_STOP_WORD = new RegExp(
  '^(?:(?:나|내|저|제|너|네|그|이|우리|저희|너희|그들|그것|이것|자기|것|수|때|등|누구|누가|왜|뭐|뭘|꼭|다|더|안|잘|좀|및|또|한|할|될|된|게|건|걸)' +
    '(?:은|는|이|가|을|를|의|에|도|에게|에는|들|들은|들이|들을|인가요|입니까|예요|라고)?' +
    '|(?:무엇|무슨|어떻|어떤|어떠|어느|어디|언제|얼마|어째|어찌|누구|성경|구절|대해|대하여|대한|관해|관한|정말|너무|자꾸|그리고|그러|그런|이런|이렇|가라사대|가로되|이르되|의미|뜻인|뜻입|뜻이에|것이|것인|것입|알려|있|않|했|됐|싶|합니|됩니|하나요|하는|하면|하고|하여|하였|하시|하셨|하신|하라|하니|하지|해야|해도|해요|할까|하려|되나|되는|되었|될까|돼|건가|뭔가|뭐예|말하|말합|말해|말했|모르겠|같아요).*)$',
);

/** Chinese has no spaces, so these are cut out wherever they stand. */
export const CHINESE_STOP_WORDS = new RegExp(
  [
    '为什么|是什么|什么样|什么|怎么样|怎么办|怎么|怎样|如何|为何|哪里|哪些|哪个|哪位|哪儿|该不该|多少|是否|是不是|能不能|可不可以|有没有',
    '圣经|经文|关于|对于|根据|请问|意思|意味着|应该|应当|可以|到底|究竟|真的|一个|一些|这个|那个|这些|那些|这样|因为|所以|如果|但是|时候',
    '[我你他她它]们?|[的了吗呢吧啊着是在这那就都也还很又被把与谁该说个哪]',
  ].join('|'),
  'g',
);
