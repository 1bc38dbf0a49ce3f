export default {
  psalm: 'Awit',
  books: `
Genesis|Gen|Henesis
Exodo|Exo|Ex|Eksodo
Levitico|Lev|Lebitiko
Mga Bilang|Bil|Bilang|Blg
Deuteronomio|Deut|Deuteronomyo|Dt
Josue|Jos
Mga Hukom|Huk|Hukom
Ruth|Ruth|Rut
1 Samuel|1 Sam
2 Samuel|2 Sam
1 Mga Hari|1 Hari|1 Ha
2 Mga Hari|2 Hari|2 Ha
1 Mga Cronica|1 Cro|1 Cronica|1 Kronika|1 Mga Kronika
2 Mga Cronica|2 Cro|2 Cronica|2 Kronika|2 Mga Kronika
Ezra|Ezra|Esdras
Nehemias|Neh
Ester|Est|Esther
Job|Job
Mga Awit|Awit|Aw|Salmo|Mga Salmo
Mga Kawikaan|Kaw|Kawikaan
Mangangaral|Manga|Ang Mangangaral|Eclesiastes|Ecl
Awit ni Solomon|Sol|Awit ng mga Awit|Ang Awit ng mga Awit|Ang Awit ni Solomon|Awit ni Salomon|Kantikulo|Aw ni S
Isaias|Isa|Is
Jeremias|Jer|Heremias
Mga Panaghoy|Panag|Panaghoy|Pan
Ezekiel|Ezek|Ezequiel|Ez|Esekiel
Daniel|Dan
Oseas|Os|Hosea|Hoseas
Joel|Joel
Amos|Amos
Obadias|Oba|Abdias
Jonas|Jon
Mikas|Mik|Miqueas|Micas
Nahum|Nah
Habacuc|Hab|Habakuk
Zefanias|Zef|Sofonias|Sefanias
Hagai|Hag|Ageo|Hageo
Zacarias|Zac
Malakias|Mal|Malaquias
Mateo|Mat|Mt
Marcos|Mar|Mc|Markos
Lucas|Luc|Lc|Lu|Lukas
Juan|Juan|Jn
Mga Gawa|Gawa|Gw|Mga Gawa ng mga Apostol
Mga Taga-Roma|Roma|Taga-Roma|Ro
1 Mga Taga-Corinto|1 Cor|1 Corinto|1 Taga-Corinto|1 Korinto
2 Mga Taga-Corinto|2 Cor|2 Corinto|2 Taga-Corinto|2 Korinto
Mga Taga-Galacia|Gal|Galacia|Taga-Galacia
Mga Taga-Efeso|Efe|Efeso|Taga-Efeso|Ef
Mga Taga-Filipos|Fil|Filipos|Taga-Filipos|Pilipos
Mga Taga-Colosas|Col|Colosas|Taga-Colosas|Co
1 Mga Taga-Tesalonica|1 Tes|1 Tesalonica|1 Taga-Tesalonica
2 Mga Taga-Tesalonica|2 Tes|2 Tesalonica|2 Taga-Tesalonica
1 Timoteo|1 Tim|1 Kay Timoteo
2 Timoteo|2 Tim|2 Kay Timoteo
Tito|Tito|Kay Tito
Filemon|Filem|Kay Filemon|Flm
Mga Hebreo|Heb|Hebreo
Santiago|Sant|San
1 Pedro|1 Ped
2 Pedro|2 Ped
1 Juan|1 Juan|1 Jn
2 Juan|2 Juan|2 Jn
3 Juan|3 Juan|3 Jn
Judas|Jud|Hudas
Pahayag|Pah|Apocalipsis|Apoc|Apokalipsis|Rebelasyon|Pahayag kay Juan`,
  outsideCanon: `
Tobit|Tobias
Judith|Judit
Karunungan|Karunungan ni Solomon
Sirac|Ecclesiastico|Eclesiastico
Baruc
1 Macabeo|1 Mga Macabeo|1 Mcb
2 Macabeo|2 Mga Macabeo|2 Mcb
3 Macabeo|3 Mga Macabeo|3 Mcb
4 Macabeo|4 Mga Macabeo|4 Mcb
Macabeo
Susana`,
};
