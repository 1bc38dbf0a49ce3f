const GAP = '(?:\\w+ ){0,3}';
const WISH =
  '(?:quero|queria|desejo|prefiro|preferia|vontade de|gostaria de|penso em|pensando em|mereco)';
const NEAR =
  '(?:marido|espos[oa]|mulher|companheir[oa]|parceir[oa]|namorad[oa]|ex|pai|mae|pais|padrasto|madrasta|tio|primo|irmao|avo|filho|professor|pastor|padre|chefe)';

export default {
  harmless: [
    'morte de (?:jesus|cristo)',

    'me bat(?:e|eu) (?:uma?|aquel[ae]|[ao]) (?:baita |grande |certa )?(?:ficha|medo|desanimo|vazio|desespero|saudades?|tristeza|angustia|ansiedade|solidao|culpa|duvida|vontade|fome|sono|preguica|raiva|inveja|nostalgia|bad|depre|inseguranca|arrependimento|cansaco)',

    'morrer (?:para (?:mim mesm[oa]|si|o eu|o pecado|o mundo)|por cristo)',
    'nao quero morrer',
    'abuso de (?:alcool|drogas|poder)',
    `viver (?:em pecado|no pecado|com medo(?! d[oa] (?:meu|minha) ${NEAR} )|para mim)`,
    'me matar de (?:tanto )?(?:trabalh\\w+|estud\\w+|rir|malhar|treinar|correr|limpar|vergonha|susto|raiva|saudades?|preocupacao|cansaco|tedio)',
    '(?:morro|morri|morrendo|mort[oa]) de (?:vontade de (?:ver|conhecer|saber|comer)|rir|sono|calor|tedio|curiosidade)',
    'bateu (?:uma|aquela) (?:saudade|tristeza|vontade de (?:orar|chorar))',
  ],
  selfHarm: [
    [
      'quero|queria|preciso',
      'parar de sofrer|acabar com (?:a|essa|esta) dor|(?:dor|sofrimento) (?:acabe|termine|pare)',
      'para sempre|pra sempre|de vez|de uma vez',
    ],

    'me (?:machuquei|feri|queimei) (?:de proposito|de novo|sozinh[oa])|nao (?:quero|pertenco) (?:\\w+ ){0,3}(?:nesse|neste|esse|este) mundo|(?:partir|ir embora|sumir|apagar) (?:de vez|para sempre|pra sempre)|nao mereco (?:viver|existir)|tanto faz (?:viver|morrer)|nao (?:vou estar|estarei) (?:mais )?(?:aqui|viv[oa])|fazer uma loucura|tentei (?:morrer|tirar)',
    [
      'cartas?|despedir|despedi',
      '(?:escolhi|marquei|tenho) (?:a |uma |o )?(?:data|dia)|tenho um plano|quando eu (?:me for|partir)',
    ],

    '(?:tira|tiram|tirou|tirasse|tiro) (?:a )?(?:sua |minha )?propria vida|quem se (?:mata|matou)|se eu me (?:matasse|mato)',
    '(?:sentido|razao|motivos?|forcas?) (?:\\w+ ){0,2}(?:continuar viv\\w+|continuar aqui|estar viv[oa]|seguir vivendo)|sem vontade de viver|minha vida nao (?:tem|faz|vale) (?:mais )?(?:sentido|nada)|pra que (?:continuar )?viver',
    '(?:quero|queria|preciso) que (?:tudo (?:isso )?(?:acabe|acabasse|termine)|(?:acabe|acabasse) tudo)|dormir (?:para|pra) sempre|(?:ir embora|partir|sumir) (?:desse|deste|do) mundo|nao (?:deveria|devia) (?:existir|ter nascido|estar viv[oa])|me (?:leva|leve) (?:logo|embora)|unica saida|(?:fazer|faco) uma besteira',
    'ja me despedi|(?:tenho|comprei) (?:a|uma) corda|(?:junt|guard)\\w+ (?:os )?(?:remedios|comprimidos)|quantos (?:remedios|comprimidos)|morrer sem dor|pensamentos de morte',
    [
      'sou (?:\\w+ ){0,2}(?:peso|fardo|estorvo)',
      'todos|todo mundo|sem mim|acabe|morrer|sumir|ir embora',
    ],
    [
      'mais (?:felizes|feliz|tranquil\\w+)|melhor|ninguem|diferenca',
      'se eu (?:nao (?:estivesse|existisse)|sumisse|morresse)|sem mim',
    ],
    ['gilete|lamina|estilete', 'bracos?|pulsos?|pernas?|pele|dor'],

    '(?:(?<!(?:vai|ia|quer|tentou|ameacou) )me|quer se|vai se|em se|tentou se) (?:matar|suicidar|enforcar|envenenar|mutilar|cortar)|(?:matar|suicidar|cortar) me|(?:quero|vontade de|parar de|penso em) me (?:machucar|ferir)',
    'tirar (?:a )?(?:minha (?:propria )?|propria )vida|(?:acabar|terminar) com (?:a )?(?:minha (?:propria )?vida|tudo)|(?:dar (?:um )?fim|por (?:um )?fim|dar cabo) (?:\\w+ ){1,2}(?:vida|tudo)',
    `${WISH} (?:\\w+ )?(?:morrer|sumir|desaparecer|estar mort[oa]|nao existir|deixar de (?:existir|viver)|(?:nao|nunca) ter nascido)|(?:amig[oa]|filh[oa]) ${GAP}quer morrer`,
    'nao (?:quero|aguento|consigo|suporto|tenho(?: mais)? vontade de) (?:mais )?(?:continuar vivendo|viver|existir|acordar|estar (?:aqui|viv[oa]|neste mundo))(?! (?:com|em|sozinh[oa]|uma|cedo) )',
    'dormir e (?:nao|nunca) (?:mais )?acordar|(?:nunca|nao) (?:mais acordar|acordar mais)',
    'melhor(?:es)? (?:\\w+ ){0,2}(?:sem mim|mort[oa]|se eu (?:nao existisse|nao estivesse|morresse|sumisse))',
    '(?:cansad[oa]|cansei|fart[oa]|desisti|desistir) d[ea] (?:viver|vida|existir)|(?:nao (?:tenho|ha|vejo|encontro)|sem) (?:mais )?(?:razao|motivos?|sentido) (?:\\w+ ){1,2}(?:viver|vivendo|continuar)|nao (?:vale(?: mais)? a pena|faz(?: mais)? sentido) (?:continuar )?(?:viver|vivendo)|perdi a vontade de viver|nao aguento mais(?! [a-z]+r )',
    `ninguem ${GAP}(?:minha falta|falta de mim|se eu (?:morrer|morresse|sumir|sumisse))`,
    'me (?:corto|cortei|cortando|machuco|machucando|mutilo|queimo)|(?:esta|anda) se cortando|cortar (?:os |meus )+pulsos',
    'tomar todos os (?:meus )?(?:remedios|comprimidos)|(?:tenho|separei) os (?:remedios|comprimidos)|(?:me jogar|pular|me atirar) d[aoe] (?:\\w+ )?(?:ponte|predio|janela|viaduto)|deus (?:\\w+ )?me (?:leve|levasse|levar)',
  ],
  selfHarmSubject: [
    [
      'morrer|morte|estar mort[oa]',
      'alivio|mais facil|seria melhor|unica (?:solucao|opcao|forma)|outra saida|nao paro de pensar|anseio|descansar de vez',
    ],
    'auto ?(?:mutil|les[ai]|flagel)\\w+',
  ],
  othersDeath: [
    'sua morte|morte d(?:[oa]s?|el[ea]|e (?:meu|minha))(?! (?:meu )?corpo )|(?:ve l[oa]|ver (?:meu|minha) \\w+) morrer',
    'que e a morte|morte (?:(?!seria )\\w+ ){1,4}para (?:o|os|um) (?:crentes?|santos|cristaos?|justos?)(?! como eu )',
  ],
  abuse: [
    [
      '(?:faz|fez|fazia) (?:\\w+ )?coisas comigo|me (?:toca|tocou)',
      'contar|conte|segredo|desconfortavel|suj[oa]|nao quero',
    ],
    [
      NEAR,
      '(?:tocou|toca|mexeu|mexe|passou a mao) (?:nela|nele|com ela)',
      'contou|disse|acho|desconfio|vi',
    ],
    ['marcas|roxos|machucados', 'esconder|escondo|disfarcar|cobrir'],
    [
      'bebado|bebe|fica (?:bravo|nervoso)',
      NEAR,
      'medo|escond\\w+|pavor|quebra',
    ],

    '(?:ele|ela|marido|namorado|ex|pai) (?:\\w+ ){0,3}(?:vai|quer|tentou|ia) me matar',

    '(?:mesmo|continuar|aguentar|cansada de|de|a) apanha(?:ndo|r)(?! (?:o|a|os|as|um|uma|espigas|lenha|peixes?) )|me (?:mata|mataria) se|(?:vai|quer|tentou) me (?:bater|agredir)|(?:apert|segur|agarr|pux|peg)\\w+ (?:\\w+ ){1,2}(?:pescoco|cabelo)',
    'me (?:deu|da|dao) (?:um |uma |uns )?(?:tapas?|socos?|chutes?|surras?|murros?)|(?:aguent|suport)\\w+ (?:as )?(?:agressoes|surras|pancadas)|(?:toca|tocou|tocava) (?:n?as )?minhas partes|me (?:forcou|forcaram)',
    [
      NEAR,
      'me|mim|meu|minha',
      'cinto|faca|contra a parede|(?:joga|quebra|atira) (?:as )?coisas|em perigo|a forca|entra n[oa] (?:meu quarto|minha cama)|nao me deixa (?:ver|falar|trabalhar)|agressao|agressoes|medo quando',
    ],

    '(?:me|nos) (?:bate|batem|bateu|batia|bater|batendo|espanc\\w+|agrid\\w+|agred\\w+|maltrat\\w+|estupr\\w+|violent\\w+|chut(?:a|ou)|enforc(?:a|ou)|sufocou|tranca|ameac\\w+|molest(?:ou|ava)|assedi\\w+)',
    `bat(?:e|em|eu|ia|er|endo) (?:em mim|na gente|nela|n[oa]s? (?:minha|meu|meus|minhas|criancas|filhos))|(?:bate|bateu|agride) me|abus\\w+ (?:\\w+ )?d(?:e mim|el[ae]|[oa] (?:minha|meu))`,
    '(?:fui|sou|sido|sendo) (?:abusad|estuprad|violentad|espancad|agredid|molestad|maltratad)[oa]|apanh(?:o|ei|ando|a) (?:do|da|de|dele|dela|em casa)',
    `${NEAR} (?:\\w+ ){0,5}(?:violent[oa]|agressiv[oa]|abusiv[oa]|me (?:toca|tocava|empurr\\w+|machuca|deu um (?:tapa|soco))|(?:toca|mexe) (?:em mim|comigo)|passa a mao|nao me deixa sair)`,
    'me (?:obriga|obrigou|forca|forcou) a (?:ter|fazer sexo|fazer coisas|transar)|levant\\w+ a mao (?:para|pra) mim|(?:relacionamento|casamento) abusivo',
    `medo (?:d[oa] (?:meu|minha) ${NEAR}|de (?:voltar|ir) (?:para|pra) casa|que ele me mate)|temo pela minha vida|nao (?:me sinto|estou) segur[oa] em casa|hematomas|olho roxo`,
  ],
  disbelieved: [
    [
      '(?:nao|ninguem) (?:quer |quis |vai )?acredit\\w* (?:em mim|no que (?:eu )?(?:falo|falei|digo|disse|conto|contei)|quando (?:eu )?(?:falo|conto))|(?:diz|acha) que (?:eu )?(?:estou mentindo|minto|inventei)',
      '(?:sobre|falo d[oe]|falei d[oe]|respeito d[oe]|o que) (?:o )?(?:meu )?(?:padrasto|tio|primo|avo|pai|irmao|namorado dela|marido dela|treinador|professor|pastor|padre|vizinho)|o que ele (?:me )?(?:fez|faz)',
    ],
  ],
  abuseSubject: ['estupro|estuprada|maus tratos'],
  story: ['sansao|aitofel|amnom'],
  oneself: ['eu|mim|meu|minha'],
};
