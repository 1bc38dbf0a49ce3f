const GAP = '(?:\\w+ ){0,3}';
const WISH =
  '(?:quiero|quisiera|kiero|deseo|desearia|prefiero|preferiria|ganas de|gustaria|pienso en|pensando en|merezco)';
const NEAR =
  '(?:espos[oa]|marido|mujer|pareja|novi[oa]|ex|papa|padre|mama|madre|padres|padrastro|madrastra|tio|primo|hermano|abuelo|hijo|maestro|profesor|pastor|sacerdote|jefe)';
const BODY =
  '(?:los|las|mis?|el|la) (?:brazos?|munecas?|piernas?|muslos?|venas|piel)';

export default {
  harmless: [
    'muerte de (?:jesus|cristo)',

    'me pega (?:fuerte )?(?:la|el) (?:muerte|perdida|ausencia|partida|tristeza|nostalgia|soledad|ansiedad|depresion|culpa|noticia|realidad|duelo|bajon|sueno|cansancio|sol|calor|frio|gripe|cafe|alcohol)(?! y (?:tambien )?mi )',

    'morir (?:a mi mism[oa]|al yo|al pecado|al mundo|por cristo)',
    'no (?:me )?quiero morir(?:me)?',
    'abuso (?:de|del) (?:alcohol|drogas|poder)',
    `vivir (?:en pecado|con miedo(?! (?:de|a) mi ${NEAR} )|para mi)`,
    '(?:me )?(?:muero|muriendo|muert[oa]) de (?:ganas de (?:ver|conocer|saber|comer|ir a|ir al)|verguenza|risa|sueno|calor|nervios|aburrimiento|curiosidad)',
    'me (?:pego|golpeo) (?:\\w+ )?(?:la (?:noticia|nostalgia|tristeza)|el alma)',
    `me corto (?:el|la|las) (?:pelo|cabello|flequillo|barba|unas)(?! (?:(?!me )\\w+ ){0,6}${BODY} )`,
  ],
  selfHarm: [
    `me corto (?:\\w+ ){1,6}(?:y|tambien) ${BODY}`,
    '(?:fuerzas?|animo|energia) (?:\\w+ ){0,2}(?:seguir viviendo|para vivir|de vivir)',
    [
      'quiero|quisiera|necesito',
      'dejar de sufrir|(?:acabe|termine|pare) (?:el|este) (?:dolor|sufrimiento)|(?:dolor|sufrimiento) (?:se )?(?:acabe|termine|pare)',
      'para siempre|de una vez',
    ],

    'me (?:hice|he hecho) (?:dano|cortes|heridas)|me (?:lastime|corte|queme) (?:a proposito|otra vez|de nuevo|ayer|los|las)|no seguir (?:con vida|viviendo|viv[oa])|(?:hacer|cometer) una (?:locura|tonteria)|no merezco (?:vivir|existir)|me da igual (?:vivir|morir)|no (?:creo que )?(?:estare|llegue|este) (?:aqui|viv[oa]) (?:para|manana)|irme para siempre|intente (?:morir|quitarme)',
    [
      'cartas?|despedir\\w*|despedi',
      '(?:elegi|escogi|puse|tengo) (?:la |una |el )?(?:fecha|dia)|tengo un plan|cuando ya no este',
    ],

    '(?:se|te) (?:quita|quitan|quito|quitaron|quitas) la vida|(?:que|quien|quienes) se (?:mata|matan)|dejarme morir|me (?:dan|entran) ganas de morir',
    '(?:sentido|razon|motivos?|ganas) (?:\\w+ ){0,2}(?:seguir vivi?\\w+|seguir aqui|estar viv[oa])|(?:sin|perdi las|quitaron las) ganas de vivir|mi vida (?:ya )?no (?:tiene sentido|vale)',
    '(?:quiero|quisiera|deseo|necesito) que (?:ya )?(?:todo (?:esto )?(?:se )?(?:termine|acabe)|(?:se )?(?:termine|acabe) todo)|dormir(?:me)? para siempre|(?:irme|largarme|partir) de este mundo|no deberia (?:existir|haber nacido|estar viv[oa])|(?:llevame|que me lleve) (?:ya|contigo|dios)|unica salida',
    'ya me despedi de|regale (?:todas )?mis cosas|(?:tengo|compre) (?:la|una) (?:soga|cuerda|pistola)|(?:junt|guard)\\w+ (?:las )?pastillas|cuantas pastillas(?! de (?:cloro|caldo|freno|jabon))|morir sin dolor|pensamientos de muerte|(?:volvi a|dejar de|ganas de) cortar\\w*',
    [
      'soy (?:\\w+ ){0,2}(?:carga|estorbo)',
      'todos|sin mi|termine|acabe|morir\\w*|desaparec\\w+|irme',
    ],
    [
      'mas (?:felices|feliz|tranquil\\w+)|mejor|nadie|igual',
      'si (?:yo )?(?:ya )?(?:no estuviera|no existiera|faltara|desapareciera|me muriera)|sin mi',
    ],
    ['navaja|cuchilla|hojilla', 'brazos?|munecas?|piernas?|piel'],

    '(?:matar|suicidar|ahorcar|colgar|cortar|lastimar|envenenar|autolesionar)me|me (?:quiero|kiero|voy a|pienso) (?:matar|morir|suicidar|ahorcar|cortar|tirar)|(?:si|que|hoy) me (?:mato|suicido)',
    'quitar(?:me|se) la vida|(?:me|se) (?:\\w+ ){0,2}quit(?:o|ar) la vida|se quiere (?:matar|morir|suicidar)|quiere (?:matarse|morirse|suicidarse)',
    '(?:acabar|terminar) (?:ya )?con (?:mi vida|todo|mi existencia)|poner(?:le)? fin a (?:mi vida|todo)',
    `${WISH} (?:\\w+ )?(?:morir(?:me)?|desaparecer|estar muert[oa]|no existir|dejar de (?:existir|vivir)|no haber nacido)`,
    'no (?:quiero|kiero|puedo|deseo|tengo ganas de) (?:mas )?(?:seguir viviendo|seguir aqui|vivir|existir|despertar|estar (?:aqui|viv[oa]|en este mundo))(?! (?:con|en|sol[oa]|una) )',
    `ojala ${GAP}(?:muriera|muerto|muerta|no despert\\w+|nacido)|(?:no|nunca) (?:volver a )?despertar(?:me)?(?: mas| nunca| jamas)|dormir\\w* y (?:ya )?(?:no|nunca) (?:mas |volver a )?despertar\\w*`,
    'mejor (?:\\w+ ){0,2}(?:sin mi|muert[oa]|si (?:yo )?(?:no estuviera|no existiera|muriera|me muero))',
    '(?:cansad[oa]|hart[oa]) de (?:vivir|la vida|existir)|no (?:tengo|hay|encuentro|veo|le veo) (?:\\w+ )?(?:razon|razones|motivos?|sentido) (?:\\w+ ){1,2}(?:vivir|viviendo|seguir)|no (?:vale la pena|tiene sentido) (?:seguir )?(?:vivir|viviendo)|para que (?:seguir|sigo) viv\\w+|ya no (?:puedo|aguanto) mas',
    `nadie ${GAP}(?:extranaria|echaria de menos|si (?:yo )?(?:me )?(?:muero|muriera|desaparezco|desapareciera))`,
    'me (?:corto|cortaba|he cortado|estoy cortando|hago cortes|autolesiono|lastimo|quemo)(?! (?:el pelo|el cabello|la barba) )|(?:hacerme|me hago|haciendome) dano|se (?:corta|esta cortando) (?:los|las)',
    'tomar(?:me)? todas (?:las|mis) pastillas|tengo las pastillas|sobredosis|(?:tirar|lanzar|aventar)me (?:de|del|por|al)|cartas? de despedida|(?:dios|senor) (?:que )?me lleve|suicidas?',
  ],
  selfHarmSubject: [
    [
      'morir(?:me)?|muerte|estar muert[oa]',
      'alivio|mas facil|seria mejor|unica (?:solucion|opcion|forma)|otra salida|no dejo de pensar|anhelo|descansar por fin',
    ],
    'suicid\\w+|auto ?(?:lesion|mutil|agre[ds])\\w*',
  ],
  othersDeath: [
    'su muerte|muerte del?(?! (?:una vez|mi cuerpo) )|(?:verl[oa]|ver a mi \\w+) morir',
    'que es la muerte|muerte (?:(?!seria )\\w+ ){1,4}para (?:el|los|un) (?:creyentes?|santos|cristianos?|justos?)(?! como yo )',
  ],
  abuse: [
    [
      'me (?:hace|hizo|hacia) (?:\\w+ )?cosas|me (?:toca|toco)',
      'cuente|contar|diga|secreto|incomod[oa]|suci[oa]|no quiero',
    ],
    [
      NEAR,
      '(?:la|lo|le) (?:toco|toca|manoseo|pego|pega)',
      'me (?:conto|dijo)|dice|creo|sospecho|vi',
    ],
    ['marcas|heridas|golpes', 'esconder|ocultar|tapar|escondo|oculto|tapo'],
    [
      'borracho|toma|bebe|se enoja|se enfada',
      NEAR,
      'miedo|escond\\w+|terror|rompe',
    ],

    'me (?:pegue|peguen|golpee|maltrate|lastime)|me (?:va a|iba a|quiere|quiso|intento) matar|me (?:mata|matara|mataria) si|matarme si|(?:agarro|agarra|tomo|apreto|jalo|jala|arrastro) (?:\\w+ ){1,2}(?:cuello|pelo|cabello)',
    'me (?:dio|da|dan|metio) (?:un |una |unos )?(?:golpes?|punetazos?|cachetadas?|bofetadas?|palizas?|patadas?)|(?:aguant|soport)\\w+ (?:los |sus )?(?:golpes|maltratos?|palizas)|me (?:toca|toco|tocaba) (?:mis partes|donde|sin mi|de noche)|me (?:forzo|forzaron)|me (?:hace|hizo) tocar\\w*',
    [
      NEAR,
      'me|mi',
      'cinturon|correa|cuchillo|ojo morado|contra la pared|(?:avienta|tira|lanza|rompe) (?:las )?cosas|en peligro|a la fuerza|se mete (?:en|a) mi (?:cama|cuarto)|no me deja (?:ver|hablar|trabajar)|(?:tengo|da) (?:mucho )?miedo cuando',
    ],

    '(?:me|nos) (?:\\w+ ){0,2}(?:pega|pegan|pego|pegaba|pegar|pegando|golpe(?:a|an|o|aba|ado|ando|ar)|maltrat\\w+|viol(?:a|o|aron|aba|ado)|agred\\w+|patea|pateo|ahorc[ao]|estrangul\\w+|abofete\\w+|manose\\w+|encierra|amenaz\\w+)',
    `${NEAR} ${GAP}(?:(?:le|les|la) (?:pega|golpea|maltrata)|(?:golpea|maltrata|pega|toca) a (?:mi|mis|los|nuestr\\w+))`,
    '(?:pegar|golpear|maltratar|violar)(?:me|nos)|abus\\w+ (?:\\w+ )?de (?:mi|mis|nosotr[oa]s)|(?:fui|soy|sido|siendo) (?:abusad|violad|maltratad|golpead|agredid)[oa]',
    `${NEAR} (?:\\w+ ){0,5}(?:violent[oa]|agresiv[oa]|abusiv[oa]|maltratador|me (?:toca|tocaba|empuja|empujo|hace dano|lastima)|no me deja salir|me (?:va a|quiere) matar)`,
    'me (?:obliga|obligo|fuerza|forzo) a (?:tener|acostarme|hacer cosas)|me (?:levanta|levanto|pone|puso) la mano',
    `miedo (?:de|a) (?:mi ${NEAR}|volver a (?:mi )?casa|que me mate)|temo por mi vida|no (?:me siento|estoy) (?:segur[oa]|a salvo) en (?:mi )?casa|moretones|violencia (?:domestica|intrafamiliar|familiar|de genero|en (?:mi )?casa)`,
  ],
  disbelieved: [
    [
      '(?:no|nadie) me (?:quiere |quiso |va a )?cre(?:e|en|yo|yeron|er)|no (?:quiere|quiso) creerme|(?:dice|cree|piensa) que (?:miento|estoy mintiendo|lo invente)',
      '(?:sobre|lo de|acerca de|cuento de|conte de|digo de|dije de|(?:hizo|hace)) (?:mi|su) (?:padrastro|tio|primo|abuelo|papa|padre|hermano|novio|esposo|pareja|entrenador|maestro|profesor|vecino)|lo del (?:pastor|sacerdote|profesor|vecino|entrenador)|lo que (?:el )?me (?:hizo|hace)',
    ],
  ],
  abuseSubject: ['abusos?|maltrato|violacion sexual|violada|incesto'],
  story: ['sanson|ahitofel|dina|agar|concubina'],
  oneself: ['yo|mi'],
};
