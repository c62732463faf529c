- topic: conjugation
  title: Das Imperfekt | The imperfect tense
  tables: [lavare impf, deponere impf, audire impf, esse impf]
  de: |
    Das **Imperfekt** ist nach dem Perfekt dein zweites Tempus der Vergangenheit. Es beschreibt, was **andauerte** oder sich **wiederholte**. Im Deutschen gibst du es mit dem Präteritum wieder: *natābam* – ich schwamm.

    Du erkennst es am **Tempuszeichen** *-ba-*. Darauf folgen die Personalendungen *-m, -s, -t, -mus, -tis, -nt*:

    - a-Konjugation: *lavā**ba**m*
    - e-Konjugation: *exercē**ba**m*

    In den übrigen Konjugationen ist es zu *-ēba-* erweitert:

    - konsonantische Konjugation: *dēpōn**ēba**m*
    - i-Konjugation: *audi**ēba**m*
    - Verben wie *capere*: *capi**ēba**m*

    Die 1. Person Singular endet also auf *-m*, nicht auf *-ō*.

    *Esse* hat eigene Formen: *eram, erās, erat* – ich war, du warst, er war. Seine Komposita richten sich danach: *aderam, aberam* und auch *poteram* (ich konnte).
  en: |
    The **imperfect** is your second past tense. It describes what **was going on** or what **used to happen**. So *natābam* can mean "I was swimming", "I used to swim" or simply "I swam".

    Its **tense marker** is *-ba-*, followed by the personal endings *-m, -s, -t, -mus, -tis, -nt*:

    - first conjugation: *lavā**ba**m*
    - second conjugation: *exercē**ba**m*

    The other conjugations lengthen the marker to *-ēba-*:

    - third conjugation: *dēpōn**ēba**m*
    - fourth conjugation: *audi**ēba**m*
    - verbs like *capere*: *capi**ēba**m*

    Notice that the ending for "I" is *-m*, not *-ō*.

    *Esse* has forms of its own: *eram, erās, erat*, "I was, you were, he was". Its compounds follow it: *aderam, aberam* and also *poteram* (I was able, I could).
  examples: |
    Cotīdiē in marī natābam.
    Ich schwamm täglich im Meer.
    I used to swim in the sea every day.

    Cūr rīdēbātis, puellae?
    Warum lachtet ihr, Mädchen?
    Why were you laughing, girls?

    Pater legēbat, Fīdus sub mēnsā dormiēbat.
    Der Vater las, Fidus schlief unter dem Tisch.
    Father was reading; Fidus was sleeping under the table.

    Aestāte saepe iter faciēbāmus.
    Im Sommer machten wir oft eine Reise.
    In summer we often used to make a journey.

    Ubi erās, Mārce? In thermīs eram.
    Wo warst du, Marcus? Ich war in den Thermen.
    Where were you, Marcus? I was at the baths.

    Servī(servus) fūrem capere nōn poterant.
    Die Sklaven konnten den Dieb nicht fangen.
    The slaves could not catch the thief.
