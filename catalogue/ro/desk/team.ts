import type { Topic } from "../../words";

export const team: Topic<"team"> = {
  title: "Personal",
  members: "Cine are acces",
  newMember: "Un coleg nou",
  fields: {
    name: "Nume",
    email: "E-mail",
    role: "Rol",
  },
  roles: {
    reviewer: "Verificator",
    admin: "Administrator",
  },
  rolesHint:
    "Ambele roluri pot deschide orice ofertă, iar ofertanții văd numele celui care a publicat raportul. Un administrator mai poate gestiona personalul, schimba adrese, marca rambursări și șterge verificări.",
  add: "Acordați acces",
  roleOf: "Rol: {name}",
  removeNamed: "Retrageți accesul: {name}",
  remove: "Retrageți accesul",
  removeHint: "Persoana este deconectată imediat. Numele ei rămâne în istoric.",
};
