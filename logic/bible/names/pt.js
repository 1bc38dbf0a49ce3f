export default {
  psalm: 'Salmo',
  books: `
Gênesis|Gn|Gên|Génesis
Êxodo|Êx
Levítico|Lv|Lev|Levíticos
Números|Nm|Núm
Deuteronômio|Dt|Deut
Josué|Js|Jos
Juízes|Jz
Rute|Rt
1 Samuel|1 Sm|1 Sam|1 Sa
2 Samuel|2 Sm|2 Sam|2 Sa
1 Reis|1 Rs|1 Re|1 R
2 Reis|2 Rs|2 Re|2 R
1 Crônicas|1 Cr|1 Crôn
2 Crônicas|2 Cr|2 Crôn
Esdras|Ed|Esd
Neemias|Ne
Ester|Et|Est
Jó|Jó|Job
Salmos|Sl|Salmo|Sal
Provérbios|Pv|Pr|Prov
Eclesiastes|Ec|Ecl|Coélet
Cantares|Ct|Cânticos|Cântico dos Cânticos|Cantares de Salomão|Cântico de Salomão|Cant|Cânt|Cânticos dos Cânticos
Isaías|Is
Jeremias|Jr|Jer
Lamentações|Lm|Lam|Lamentações de Jeremias
Ezequiel|Ez
Daniel|Dn|Dan
Oseias|Os
Joel|Jl
Amós|Am
Obadias|Ob|Abdias|Ab|Abd
Jonas|Jn|Jon
Miqueias|Mq
Naum|Na
Habacuque|Hc|Hab|Habacuc
Sofonias|Sf
Ageu|Ag
Zacarias|Zc
Malaquias|Ml|Mal
Mateus|Mt|Mat
Marcos|Mc|Mar
Lucas|Lc
João|Jo
Atos|At|Actos|Atos dos Apóstolos
Romanos|Rm|Rom
1 Coríntios|1 Co|1 Cor
2 Coríntios|2 Co|2 Cor
Gálatas|Gl|Gál
Efésios|Ef
Filipenses|Fp|Fl|Fil
Colossenses|Cl|Col
1 Tessalonicenses|1 Ts|1 Tes
2 Tessalonicenses|2 Ts|2 Tes
1 Timóteo|1 Tm|1 Tim
2 Timóteo|2 Tm|2 Tim
Tito|Tt
Filemom|Fm|Filemon|Flm|Flmn
Hebreus|Hb|Heb
Tiago|Tg
1 Pedro|1 Pe|1 Pd
2 Pedro|2 Pe|2 Pd
1 João|1 Jo
2 João|2 Jo
3 João|3 Jo
Judas|Jd|Jud
Apocalipse|Ap|Apoc|Apc|Apocalipse de João|Apocalipse de São João`,
  outsideCanon: `
Tobias|Tobit|Tob|Tb
Judite|Jt|Jdt
Sabedoria|Sab|Sb
Eclesiástico|Eclo|Sirácida|Sir
Baruque|Baruc|Br
1 Macabeus|1 Mac|1 Mc
2 Macabeus|2 Mac|2 Mc
3 Macabeus|3 Mac|3 Mc
4 Macabeus|4 Mac|4 Mc
Macabeus
Susana
Bel e o Dragão
Carta de Jeremias
Oração de Manassés`,
};
