- topic: declension
  title: Der Genitiv | The genitive
  tables: [domina, coquus, poculum]
  de: |
    Der **Genitiv** antwortet auf die Frage "Wessen?":

    - a-Deklination: *domin**ae***, Plural *domin**ārum***
    - o-Deklination: *coqu**ī***, Plural *coqu**ōrum***

    Meist bestimmt er ein anderes Nomen näher und ist dann ein **Attribut**. Er steht gewöhnlich direkt hinter diesem Nomen, manchmal auch davor: *hortus dominae* – der Garten der Herrin.

    Vorsicht: *dominae* und *coquī* können auch Nominativ Plural sein. Prüfe deshalb das Prädikat und die Nachbarwörter. In *Coquī labōrant* arbeiten die Köche, in *Fīlius coquī labōrat* arbeitet der Sohn des Kochs.

    Jetzt verstehst du auch die zweite Form im Wörterbuch: Sie ist der Genitiv Singular und zeigt dir Deklination und Stamm, etwa *ager, agrī*.
  en: |
    The **genitive** answers the question "whose?". English uses "of" or an apostrophe for it:

    - first declension: *domin**ae***, plural *domin**ārum***
    - second declension: *coqu**ī***, plural *coqu**ōrum***

    It usually describes another noun, and is then called an **attribute**. It tends to follow that noun, but may come first: *hortus dominae*, the mistress's garden.

    Take care: *dominae* and *coquī* can also be nominative plural, so check the verb and the neighbouring words. In *Coquī labōrant* the cooks are working; in *Fīlius coquī labōrat* the cook's son is.

    The second form in a noun's entry is its genitive singular. It shows you the declension and the stem, as in *ager, agrī*.
  examples: |
    Fīdus catulus Iūliae est.
    Fidus ist Julias Welpe.
    Fidus is Julia's puppy.

    Fīlius coquī mēnsam parat.
    Der Sohn des Kochs deckt den Tisch.
    The cook's son lays the table.

    Dōna amīcārum dominam dēlectant.
    Die Geschenke der Freundinnen erfreuen die Herrin.
    Her friends' gifts delight the mistress.

    Oculōs lupōrum in silvā vidēmus.
    Wir sehen die Augen der Wölfe im Wald.
    We see the eyes of the wolves in the wood.

    Puellae portam templī spectant.
    Die Mädchen betrachten das Tor des Tempels.
    The girls look at the gate of the temple.
