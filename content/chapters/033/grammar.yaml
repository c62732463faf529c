- topic: adjective
  title: Adjektive der 3. Deklination | Third-declension adjectives
  tables: [fortis, acer, felix]
  de: |
    Viele Adjektive gehören zur **3. Deklination**. Nach dem Nominativ Singular unterscheidet man drei Gruppen:

    - **dreiendig**: *ācer* (m.), *ācris* (f.), *ācre* (n.)
    - **zweiendig**: *fortis* (m. und f.), *forte* (n.)
    - **einendig**: *fēlīx* für alle Genera. Hier lernst du den Genitiv *fēlīcis* mit, denn er zeigt den Stamm.

    Fast alle sind **i-Stämme**. Deshalb weichen sie an drei Stellen von *rēx* und *corpus* ab:

    - Ablativ Singular auf **-ī**: *cum mīlite fort**ī***
    - Genitiv Plural auf **-ium**: *mīlitum fort**ium***
    - Nominativ und Akkusativ Plural des Neutrums auf **-ia**: *corpora fort**ia***

    Die **KNG-Kongruenz** gilt wie immer. Jedes Wort bleibt aber in seiner eigenen Deklination, sodass die Endungen oft verschieden aussehen: *epistula brevis*, *epistulārum brevium*.

    Ohne Bezugswort heißt *omnēs* "alle" und *omnia* "alles". Ist ein Infinitiv das Subjekt, steht das Adjektiv im Neutrum: *Difficile est tacēre* – es ist schwierig zu schweigen.
  en: |
    Many adjectives belong to the **third declension**. They fall into three groups by their nominative singular:

    - **three terminations**: *ācer* (m.), *ācris* (f.), *ācre* (n.)
    - **two terminations**: *fortis* (m. and f.), *forte* (n.)
    - **one termination**: *fēlīx* for all genders. Learn its genitive, *fēlīcis*, which shows the stem.

    Nearly all are **i-stems**, so they differ from *rēx* and *corpus* in three places:

    - ablative singular in **-ī**: *cum mīlite fort**ī***
    - genitive plural in **-ium**: *mīlitum fort**ium***
    - neuter nominative and accusative plural in **-ia**: *corpora fort**ia***

    As always, the adjective **agrees** with its noun in case, number and gender. Each word keeps to its own declension, though, so the endings often look different: *epistula brevis*, *epistulārum brevium*.

    Without a noun, *omnēs* means "everyone" and *omnia* "everything". When an infinitive is the subject, the adjective is neuter: *Difficile est tacēre*, it is difficult to keep quiet.
  examples: |
    Cōnsul cum(cum-with) mīlite fortī venit.
    Der Konsul kommt mit einem tapferen Soldaten.
    The consul is coming with a brave soldier.

    Servī(servus) saxa gravia portant.
    Die Sklaven tragen schwere Steine.
    The slaves are carrying heavy stones.

    Magister nōmina omnium discipulōrum scit.
    Der Lehrer kennt die Namen aller Schüler.
    The teacher knows the names of all the pupils.

    Equus celer est, nāvis quoque celeris est.
    Das Pferd ist schnell, auch das Schiff ist schnell.
    The horse is fast, and the ship is fast too.

    Māter fēlīx līberōs(liberi) incolumēs videt.
    Die glückliche Mutter sieht ihre Kinder unversehrt.
    The happy mother sees her children unharmed.

    Fīdus omnia audit.
    Fidus hört alles.
    Fidus hears everything.
