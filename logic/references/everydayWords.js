import {wordSet} from './lexer.js';

// What tells a citation from ordinary prose. All are written without accents.

/** Books outside the 66 whose names a reader may be searching the text for. */
export const NAMES_IN_THE_TEXT = wordSet(`
  wisdom baruch judith susanna tobias sabiduria baruc judit susana
  sabedoria baruque judite karunungan`);

/** Abbreviations that are words, names or units as well. */
export const EVERYDAY_ABBREVIATIONS = wordSet(`
  am is he so at ex re de da la le na ne ho ha hb mi ti es os ed et ac ep ob
  si ba br st mr mc ml pm pp ph ss sos act cant mar mat man dan joe jon est
  pro col gal lam sir bar sus sol san pan rey mal hag songs
  1s 2s 1k 2k 1p 2p 1j 2j 3j 1r 2r 1m 2m 3m 4m
  약 전 나 말 시 단 수 约 約 来 來 可 但 多 得 出 加`);

/** Whole names that are words as well. */
export const EVERYDAY_NAMES = wordSet(`
  job mark acts numbers judges song revelation revelations wisdom proverbs
  hechos numeros jueces sabiduria atos juizes sabedoria
  gawa awit bilang hukom pahayag karunungan`);

export const DETERMINERS = wordSet(`
  my your his her our their a an new this that
  mi mis tu tus su sus meu meus seu seus aking iyong`);

/** After a number, these make it an amount or a time. */
export const UNITS = wordSet(`
  % am pm h hs hrs time times day days week weeks month months year years
  hour hours minute minutes people dollars percent
  vez veces vezes dia dias semana semanas mes meses ano anos hora horas
  minutos personas pessoas beses araw linggo buwan taon oras
  次 个 個 岁 歲 年 月 天 点 點 位 名 번 개 살 년 월 명 분`);

/** Before "3:30", these make it a time, or a verse of a book already named. */
export const NOT_BOOKS = wordSet(`
  around about after before until till from since between and but then the
  see read compare also note verse verses chapter ratio score time today
  tonight tomorrow yesterday morning evening daily every for near only
  monday tuesday wednesday thursday friday saturday sunday sundays
  las hasta desde entre hoy manana ver vea vease lee lea versiculo capitulo
  lunes martes miercoles jueves viernes sabado domingo hora
  das ate hoje amanha veja leia segunda terca quarta quinta sexta
  alas mula hanggang ngayon bukas tingnan basahin talata kabanata ang
  miyerkules huwebes biyernes linggo`);

/** Chinese has no spaces: after one of these, a name may begin. */
export const CHINESE_LEAD_INS = wordSet(
  '见 見 参 參 看 在 据 據 如 和 与 與 及 读 讀 释 釋 是 于 於 的 说 說 考 自 问 問',
);
