- topic: declension
  title: hic und ille | hic and ille
  tables: [hic-this, ille]
  de: |
    Mit den **Demonstrativpronomina** zeigst du auf etwas:

    - *hic, haec, hoc* (dieser) meint, was dem Sprecher räumlich oder zeitlich nahe ist.
    - *ille, illa, illud* (jener, der dort) meint, was weiter entfernt ist, oft auch etwas Berühmtes: *ille poēta* – jener bekannte Dichter.

    Beide richten sich in Kasus, Numerus und Genus nach ihrem Bezugswort und stehen meist davor. Sie können auch allein stehen: *ille* heißt dann oft einfach "er", das Neutrum Plural *haec* "dies".

    Viele Endungen kennst du aus der a- und o-Deklination. Präge dir vor allem den Genitiv Singular (*huius*, *illīus*) und den Dativ Singular (*huic*, *illī*) ein: Sie gelten für alle drei Genera.

    Wurden zwei Personen genannt, so meint *hic* gewöhnlich die zuletzt genannte, *ille* die zuerst genannte.

    Verwechsle *hic* (dieser) nicht mit *hīc* (hier).
  en: |
    The **demonstrative pronouns** point at things:

    - *hic, haec, hoc* (this, plural these) is for what is near the speaker in place or time.
    - *ille, illa, illud* (that, plural those) is for what is further away, and often for someone well known: *ille poēta*, that famous poet.

    Both agree with their noun in case, number and gender, and usually stand before it. They can also stand alone: *ille* is then often simply "he", and the neuter plural *haec* means "these things".

    You know many of the endings from the first and second declensions. Take special care over the genitive singular (*huius*, *illīus*) and the dative singular (*huic*, *illī*), which serve all three genders.

    When two people have been mentioned, *hic* is usually "the latter" and *ille* "the former".

    Do not confuse *hic* (this) with *hīc* (here).
  examples: |
    Haec via brevis est, illa longa.
    Dieser Weg ist kurz, jener lang.
    This road is short; that one is long.

    Dominus huius canis in illā vīllā habitat.
    Der Herr dieses Hundes wohnt in jenem Landhaus.
    The owner of this dog lives in that country house.

    Dā huic puerō illud mālum!
    Gib diesem Jungen jenen Apfel!
    Give that apple to this boy!

    Mārcus Fīdum vocat, sed ille nōn venit.
    Marcus ruft Fidus, aber der kommt nicht.
    Marcus calls Fidus, but he does not come.

    Lupus et agnus ad rīvum stant: hic timet, ille rīdet.
    Ein Wolf und ein Lamm stehen am Bach: Dieses hat Angst, jener lacht.
    A wolf and a lamb are standing by a stream: the latter is afraid, the former laughs.
- topic: adjective
  title: ūnus, sōlus, tōtus, nūllus, alius | ūnus, sōlus, tōtus, nūllus, alius
  tables: [totus, alius]
  de: |
    Die Wörter *ūnus*, *sōlus*, *tōtus*, *nūllus* und *alius* werden fast wie *magnus* dekliniert. In zwei Kasus haben sie aber dieselben Endungen wie das Pronomen *ille* und heißen deshalb **Pronominaladjektive**:

    - Genitiv Singular auf **-īus**: *tōt**īus** populī*, *tōt**īus** urbis*
    - Dativ Singular auf **-ī**: *tōt**ī** populō*, *tōt**ī** urbī*

    Diese Endungen gelten für alle drei Genera. Eine Form wie *sōlī* kann also Dativ Singular oder Nominativ Plural sein: *tibi sōlī* heißt "dir allein", *nōs sōlī* "wir allein".

    Bei *alius* lautet das Neutrum *aliud*, ganz wie *illud*. Als Genitiv Singular dient meist *alterīus*.
  en: |
    The words *ūnus*, *sōlus*, *tōtus*, *nūllus* and *alius* decline almost like *magnus*. In two cases, however, they have the same endings as the pronoun *ille*, and so they are called **pronominal adjectives**:

    - genitive singular in **-īus**: *tōt**īus** populī*, *tōt**īus** urbis*
    - dative singular in **-ī**: *tōt**ī** populō*, *tōt**ī** urbī*

    These endings serve all three genders. A form such as *sōlī* can therefore be dative singular or nominative plural: *tibi sōlī* means "to you alone", and *nōs sōlī* "we alone".

    The neuter of *alius* is *aliud*, just like *illud*. For its genitive singular Latin normally uses *alterīus*.
  examples: |
    Fīdus amīcus tōtīus familiae est.
    Fidus ist der Freund der ganzen Familie.
    Fidus is the friend of the whole family.

    Tibi sōlī(solus) hoc dīcō.
    Dir allein sage ich dies.
    I am telling this to you alone.

    Omnēs ūnī ducī pārent.
    Alle gehorchen einem einzigen Anführer.
    They all obey a single leader.

    Nūllīus(nullus) animālis vōcem audiēbāmus.
    Wir hörten die Stimme keines einzigen Tieres.
    We did not hear the voice of any animal.

    Aliud cōnsilium capere dēbēmus.
    Wir müssen einen anderen Plan fassen.
    We must make another plan.
