- topic: syntax
  title: Der AcI | Indirect statement
  de: |
    Nach Verben des Sagens, Denkens, Wissens, Wahrnehmens und Fühlens ("Kopfverben") steht oft der **AcI**, der Akkusativ mit Infinitiv. Er enthält eine eigene Aussage. Aus *Fīdus dormit* wird:

    *Sciō Fīdum dormīre.* – Ich weiß, dass Fidus schläft.

    So übersetzt du:

    - Übersetze zuerst das Kopfverb und beginne einen **dass-Satz**.
    - Mache den Akkusativ (den **Subjektsakkusativ**) zum Subjekt.
    - Mache den Infinitiv zum Prädikat.

    Der Infinitiv Präsens zeigt, dass beides zur selben Zeit geschieht (**Gleichzeitigkeit**).

    Ein Prädikatsnomen richtet sich nach dem Subjektsakkusativ: *Videō puellam laetam esse.* – Ich sehe, dass das Mädchen fröhlich ist.

    Hat der Infinitiv ein Akkusativobjekt, stehen zwei Akkusative da. Meist ist der erste der Subjektsakkusativ, aber prüfe immer den Sinn: *Sciō Fīdum carnem amāre.*

    Für "sagen, dass nicht" verwendet das Lateinische gewöhnlich *negāre*.
  en: |
    An **indirect statement** reports what someone says, thinks, knows, notices or feels. English uses "that". Latin uses the **accusative and infinitive** instead. *Fīdus dormit* becomes:

    *Sciō Fīdum dormīre*, literally "I know Fidus to be sleeping", so "I know that Fidus is sleeping".

    To translate it:

    - Take the main verb first and add **that**.
    - Turn the accusative into the subject.
    - Turn the infinitive into an ordinary verb.

    The present infinitive shows an action happening **at the same time** as the main verb.

    A complement agrees with the accusative subject: *Videō puellam laetam esse*, "I see that the girl is happy".

    If the infinitive has a direct object, there are two accusatives. The first is usually the subject, but always check the sense: *Sciō Fīdum carnem amāre.*

    For "say that … not", Latin normally uses *negāre*.
  examples: |
    Audiō canem lātrāre.
    Ich höre, dass der Hund bellt.
    I hear that the dog is barking.

    Iūlia amīcās venīre gaudet.
    Julia freut sich, dass ihre Freundinnen kommen.
    Julia is glad that her friends are coming.

    Vulpēs dīcit corvum pulchrum esse.
    Der Fuchs sagt, dass der Rabe schön ist.
    The fox says that the raven is beautiful.

    Scīmus mūrēs cāseum amāre.
    Wir wissen, dass Mäuse Käse lieben.
    We know that mice love cheese.

    Dāvus negat dominum adesse.
    Davus sagt, dass der Herr nicht da ist.
    Davus says that the master is not here.
- topic: syntax
  title: iubēre und unpersönliche Ausdrücke | iubēre and impersonal expressions
  de: |
    Der AcI steht auch nach **unpersönlichen Ausdrücken**. Sie haben keine Person als Subjekt; im Deutschen beginnst du mit "es":

    - *cōnstat* – es steht fest, es ist bekannt
    - *oportet* – es gehört sich
    - *necesse est* – es ist notwendig

    Bei *oportet* und *necesse est* genügt ein bloßer Infinitiv, wenn die Aussage allgemein gilt: *Discere oportet.* – Man soll lernen.

    Bei *licet* (es ist erlaubt) steht die Person, die etwas darf, meist im **Dativ**: *Mihi lūdere licet.* – Ich darf spielen.

    Auch *iubēre* (befehlen) hat einen AcI bei sich. Wer den Befehl bekommt, steht also anders als im Deutschen im **Akkusativ**: *Pater fīlium venīre iubet.* – Der Vater befiehlt dem Sohn zu kommen.
  en: |
    The accusative and infinitive also follows some **impersonal expressions**. They have no person as their subject, so begin with "it":

    - *cōnstat*, it is well known
    - *oportet*, it is right, one ought
    - *necesse est*, it is necessary

    With *oportet* and *necesse est*, an infinitive alone makes a general statement: *Discere oportet*, "one ought to learn".

    With *licet* (it is allowed), the person who may do something is usually in the **dative**: *Mihi lūdere licet*, "I am allowed to play".

    *Iubēre* (to order) works just as in English. The person given the order is **accusative**, and the action is an infinitive: *Pater fīlium venīre iubet*, "the father orders his son to come".
  examples: |
    Cōnstat Rōmam in Italiā esse.
    Es ist bekannt, dass Rom in Italien liegt.
    It is well known that Rome is in Italy.

    Fīlium mātrī pārēre oportet.
    Es gehört sich, dass ein Sohn seiner Mutter gehorcht.
    A son ought to obey his mother.

    Necesse est hominēs dormīre.
    Es ist notwendig, dass Menschen schlafen.
    It is necessary for people to sleep.

    Licetne nōbīs cum Fīdō lūdere?
    Dürfen wir mit Fidus spielen?
    Are we allowed to play with Fidus?

    Iūlia catulum sedēre iubet.
    Julia befiehlt dem Welpen zu sitzen.
    Julia orders the puppy to sit.
