import type { Translation } from "../compile";
import type * as en from "../en/mail";

export const mail: Translation<typeof en.mail> = {
  writeTo: "Имате питања? Пишите нам на {address}",
  code: {
    subject: "{code} је ваш код за пријаву у Bid Checker",
    title: "Ваш код за пријаву",
    enterWithin: {
      one: "Унесите овај код у Bid Checker. Важи {count} минут.",
      few: "Унесите овај код у Bid Checker. Важи {count} минута.",
      other: "Унесите овај код у Bid Checker. Важи {count} минута.",
    },
    keepSecret:
      "Никоме га не саопштавајте. Ако га нисте затражили, занемарите овај имејл.",
  },
  news: {
    open: "Отворите проверу",
    signIn:
      "Да бисте видели детаље, пријавите се у Bid Checker овом имејл адресом.",
    turnOff:
      "Ако не желите да примате ове поруке, у апликацији Bid Checker отворите „Подешавања“ и искључите „Обавештења“.",
  },
  deletion: {
    accountSubject: "Ваши подаци у апликацији Bid Checker су обрисани",
    accountDeleted:
      "На ваш захтев обрисали смо ваш налог и извештаје у њему. Број обрисаних провера: {checks}; датотека: {documents}; ознака: {ticks}.",
    checkSubject: "Једна од ваших провера је обрисана",
    checkDeleted:
      "На ваш захтев обрисали смо проверу из поруџбине {orderRef}, заједно са извештајем, ако је постојао. Број обрисаних датотека: {documents}; ознака: {ticks}. Остали подаци на вашем налогу остају сачувани.",
    keptByLaw:
      "По закону смо дужни да чувамо евиденцију о следећим поруџбинама, без ваше имејл адресе, датотека и налаза:",
    // The date brings its own full stop.
    keptUntil: "Поруџбина {orderRef}, до {day}",
    final: "Брисање се не може опозвати.",
  },
};
