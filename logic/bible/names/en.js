export default {
  psalm: 'Psalm',
  books: `
Genesis|Gen|Ge|Gn
Exodus|Exod|Ex|Exo|Exd
Leviticus|Lev|Le|Lv
Numbers|Num|Nu|Nm|Nb
Deuteronomy|Deut|De|Dt|Deu|Duet
Joshua|Josh|Jos|Jsh
Judges|Judg|Jdg|Jg|Jgs|Jdgs
Ruth|Ruth|Ru|Rt|Rth
1 Samuel|1 Sam|1 Sa|1 Sm|1 S
2 Samuel|2 Sam|2 Sa|2 Sm|2 S
1 Kings|1 Kgs|1 Ki|1 Kg|1 Kin|1 Kngs|1 K
2 Kings|2 Kgs|2 Ki|2 Kg|2 Kin|2 Kngs|2 K
1 Chronicles|1 Chr|1 Ch|1 Chron|1 Paralipomenon
2 Chronicles|2 Chr|2 Ch|2 Chron|2 Paralipomenon
Ezra|Ezra|Ezr
Nehemiah|Neh|Ne
Esther|Esth|Es|Est
Job|Job|Jb
Psalms|Ps|Psalm|Psa|Pss|Psm|Pslm
Proverbs|Prov|Pr|Pro|Prv|Pv|Prvb
Ecclesiastes|Eccl|Ec|Ecc|Eccles|Qoheleth|Qoh|Ecl
Song of Solomon|Song|Song of Songs|Song of Sol|Songs of Solomon|Songs|So|Sg|Sng|SS|SoS|Canticles|Canticle of Canticles|Cant|Sgs
Isaiah|Isa|Is
Jeremiah|Jer|Je|Jr
Lamentations|Lam|La|Lm
Ezekiel|Ezek|Ez|Eze|Ezk
Daniel|Dan|Da|Dn|Dl
Hosea|Hos|Ho|Hs
Joel|Joel|Joe|Jl|Jol
Amos|Amos|Am
Obadiah|Obad|Ob|Oba|Obd
Jonah|Jonah|Jon|Jnh
Micah|Mic|Mi
Nahum|Nah|Na|Nam
Habakkuk|Hab|Hb|Habakuk|Habbakuk
Zephaniah|Zeph|Zep|Zp|Zph
Haggai|Hag|Hg
Zechariah|Zech|Zec|Zc|Zachariah|Zch
Malachi|Mal|Ml
Matthew|Matt|Mt|Mat|Mathew
Mark|Mark|Mk|Mr|Mrk|Mar
Luke|Luke|Lk|Lu|Luk
John|John|Jn|Jo|Joh|Jhn|Jhon
Acts|Acts|Ac|Act|Acts of the Apostles
Romans|Rom|Ro|Rm|Roms
1 Corinthians|1 Cor|1 Co
2 Corinthians|2 Cor|2 Co
Galatians|Gal|Ga|Gl|Galations
Ephesians|Eph|Ep|Ephs
Philippians|Phil|Php|Phi|Ph|Pp|Phillipians|Phillippians|Philipians|Phlp
Colossians|Col|Collosians|Colosians
1 Thessalonians|1 Thess|1 Th|1 Thes|1 Ths
2 Thessalonians|2 Thess|2 Th|2 Thes|2 Ths
1 Timothy|1 Tim|1 Ti|1 Tm
2 Timothy|2 Tim|2 Ti|2 Tm
Titus|Titus|Tit|Ti
Philemon|Phlm|Phm|Philem|Pm|Phmn
Hebrews|Heb|He
James|Jas|Jm|Jms|Ja
1 Peter|1 Pet|1 Pe|1 Pt|1 P
2 Peter|2 Pet|2 Pe|2 Pt|2 P
1 John|1 John|1 Jn|1 Jo|1 Joh|1 Jhn|1 J
2 John|2 John|2 Jn|2 Jo|2 Joh|2 Jhn|2 J
3 John|3 John|3 Jn|3 Jo|3 Joh|3 Jhn|3 J
Jude|Jude|Jud|Jd|Jde
Revelation|Rev|Re|Rv|Revelations|Revelation of John|Apocalypse`,
  outsideCanon: `
Tobit|Tob|Tb|Tobias
Judith|Jdt|Jth
Wisdom|Wis|Wisd|Wisdom of Solomon
Sirach|Sir|Ecclesiasticus|Ecclus|Ben Sira
Baruch|Bar
1 Maccabees|1 Macc|1 Mac|1 Ma|1 Mc
2 Maccabees|2 Macc|2 Mac|2 Ma|2 Mc
3 Maccabees|3 Macc|3 Mac|3 Ma|3 Mc
4 Maccabees|4 Macc|4 Mac|4 Ma|4 Mc
Maccabees
1 Esdras|1 Esd
2 Esdras|2 Esd
Susanna|Sus
Bel and the Dragon
Letter of Jeremiah|Epistle of Jeremiah
Prayer of Manasseh
Prayer of Azariah`,
};
