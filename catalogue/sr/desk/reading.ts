import type { Topic } from "../../words";

export const reading: Topic<"reading"> = {
  files: "Датотеке и претрага",
  hideFiles: "Сакриј датотеке",
  showFiles: "Прикажи датотеке и претрагу",
  roles: {
    bid: "Понуда",
    tender: "Документација",
  },
  pageCount: {
    one: "{count} страна",
    few: "{count} стране",
    other: "{count} страна",
  },
  problems: {
    locked: "Заштићена лозинком",
    damaged: "Оштећена датотека",
  },
  openBeside: "Отвори као други документ: {name}",
  closeFile: "Затвори: {name}",
  noFiles: "Ова провера нема датотека",
  typeInstead: "Налазе и даље можете да унесете ручно.",
  pages: "Стране",
  markArea: "Означи област",
  areaHint:
    "Превуците оквир, на пример око печата или места где недостаје потпис.",
  keys: "← → померање, Shift + стрелице избор, Enter цитирање, Esc отказивање.",
  recognising: "Чита се страна {page}…",
  wordsFailed:
    "Текст ове стране није учитан. Изаберите поново или означите област.",
  search: "Претражи датотеке",
  hitCount: {
    one: "{count} резултат.",
    few: "{count} резултата.",
    other: "{count} резултата.",
  },
  moreHits: "Има их још: додајте реч.",
  stillReading: "До сада прочитано страна: {pagesRead} од {pagesToRead}",
  moreMayCome: "Резултати са осталих појавиће се овде.",
  notSearched: "Ову датотеку није могуће претражити, у целини или делом.",
};
