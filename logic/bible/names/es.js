export default {
  psalm: 'Salmo',
  books: `
Génesis|Gn|Gén|Ge
Éxodo|Éx|Éxo
Levítico|Lv|Lev
Números|Nm|Núm|Nú
Deuteronomio|Dt|Deut
Josué|Jos
Jueces|Jue|Jc
Rut|Rt
1 Samuel|1 S|1 Sam|1 Sa|1 Sm
2 Samuel|2 S|2 Sam|2 Sa|2 Sm
1 Reyes|1 R|1 Re|1 Rey
2 Reyes|2 R|2 Re|2 Rey
1 Crónicas|1 Cr|1 Cró|1 Crón
2 Crónicas|2 Cr|2 Cró|2 Crón
Esdras|Esd
Nehemías|Neh|Ne
Ester|Est
Job|Job|Jb
Salmos|Sal|Salmo|Sl
Proverbios|Pr|Prov|Prv
Eclesiastés|Ec|Ecl|Ecles|Qohélet|Qo
Cantares|Cnt|Cant|Ct|Cantar de los Cantares|Cantar de Cantares
Isaías|Is|Isa
Jeremías|Jer|Jr
Lamentaciones|Lm|Lam
Ezequiel|Ez|Ezq
Daniel|Dn|Dan
Oseas|Os
Joel|Jl
Amós|Am
Abdías|Abd|Ab
Jonás|Jon
Miqueas|Mi|Miq|Mq
Nahúm|Nah|Na
Habacuc|Hab|Ha
Sofonías|Sof|So|Sf
Hageo|Hag|Ageo|Ag
Zacarías|Zac|Za
Malaquías|Mal|Ml
Mateo|Mt|Mat
Marcos|Mr|Mc|Mar|Mrc
Lucas|Lc|Luc
Juan|Jn
Hechos|Hch|Hech|Hechos de los Apóstoles|Hc
Romanos|Ro|Rom|Rm
1 Corintios|1 Co|1 Cor
2 Corintios|2 Co|2 Cor
Gálatas|Gá|Gál|Gl
Efesios|Ef
Filipenses|Fil|Flp
Colosenses|Col
1 Tesalonicenses|1 Ts|1 Tes
2 Tesalonicenses|2 Ts|2 Tes
1 Timoteo|1 Ti|1 Tim|1 Tm
2 Timoteo|2 Ti|2 Tim|2 Tm
Tito|Tit|Tt
Filemón|Flm|Filem|Flmn|Fmn
Hebreos|He|Heb|Hb
Santiago|Stg|Sant|St|Stgo
1 Pedro|1 P|1 Pe|1 Ped
2 Pedro|2 P|2 Pe|2 Ped
1 Juan|1 Jn
2 Juan|2 Jn
3 Juan|3 Jn
Judas|Jud|Jds
Apocalipsis|Ap|Apoc|Revelación`,
  outsideCanon: `
Tobías|Tobit|Tob|Tb
Judit|Jdt
Sabiduría|Sab|Sb
Eclesiástico|Eclo|Sirácida|Sirácides|Sir|Si
Baruc|Bar|Ba
1 Macabeos|1 Mac|1 M
2 Macabeos|2 Mac|2 M
3 Macabeos|3 Mac|3 M
4 Macabeos|4 Mac|4 M
Macabeos
Susana
Bel y el Dragón
Carta de Jeremías
Oración de Manasés`,
};
