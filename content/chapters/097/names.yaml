Helvetii:
  name: Helvētiī, Helvētiōrum m.
  de: Helvetier (ein keltischer Stamm in der heutigen Schweiz)
  en: Helvetii (a Celtic tribe in what is now Switzerland)
Rhenus:
  name: Rhēnus, Rhēnī m.
  de: Rhein
  en: Rhine
Rhodanus:
  name: Rhodanus, Rhodanī m.
  de: Rhone
  en: Rhône
Iura:
  name: Iūra, Iūrae m.
  de: Jura (ein Gebirge)
  en: Jura (a mountain range)
Arar:
  name: Arar, Araris m.; pureIStem
  de: Arar (ein Fluss, heute die Saône)
  en: Arar (a river, now the Saône)
