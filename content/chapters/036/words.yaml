tempestas:
  noun: tempestās, tempestātis f.
  de: Sturm, Unwetter, Wetter | Gewitter, Witterung, Zeit
  en: storm, weather | tempest, bad weather, season, time
classis:
  noun: classis, classis f.
  de: Flotte, Abteilung | Klasse
  en: fleet, division | navy, class
ora:
  noun: ōra, ōrae f.
  de: Küste, Rand | Meeresküste, Küstengebiet, Saum
  en: coast, edge | shore, coastline, seashore, border
iactare:
  verb: iactāre, iactō, iactāvī, iactātum
  de: hin und her werfen, schleudern, (mit sē) prahlen | werfen, umherwerfen, hin- und herwerfen, schütteln, sich rühmen, rühmen, angeben
  en: toss (about), hurl, (with sē) boast | throw, throw about, fling, shake, brag, show off
nuper:
  adv: nūper
  de: neulich, vor Kurzem | kürzlich, unlängst, jüngst, letztens
  en: recently, not long ago | lately, the other day, a short time ago

excipere:
  verb: excipere, excipiō, excēpī, exceptum
  de: aufnehmen, auffangen, ausnehmen | empfangen, herausnehmen, eine Ausnahme machen, abfangen, willkommen heißen
  en: receive, catch, make an exception (of) | welcome, take in, take out, take up, except, exempt
hospitium:
  noun: hospitium, hospitiī n.
  de: Gastfreundschaft, Herberge | Unterkunft, Bewirtung, Gastrecht, Quartier, gastliche Aufnahme
  en: hospitality, lodging | lodgings, guest-friendship, inn, accommodation, welcome
regia:
  noun: rēgia, rēgiae f.
  de: Palast, Königsburg | Königspalast, Schloss, Residenz, Königshof
  en: (royal) palace | court, royal residence
convivium:
  noun: convīvium, convīviī n.
  de: Gastmahl, Festessen | Gelage, Festmahl, Bankett, Fest
  en: banquet, feast, dinner party | party, dinner
convocare:
  verb: convocāre, convocō, convocāvī, convocātum
  de: zusammenrufen, versammeln | einberufen, berufen
  en: call together, summon | assemble, convene, gather

nubere:
  verb: nūbere, nūbō, nūpsī, nūptum + dat
  de: heiraten (von der Frau gesagt) | einen Mann heiraten, sich verheiraten, sich vermählen
  en: marry (said of a woman) | get married (to), be married (to), wed, marry a man
promissum:
  noun: prōmissum, prōmissī n.
  de: Versprechen | Zusage, Versprechung, Verheißung
  en: promise | pledge
fidelis:
  adj: fidēlis, fidēle
  de: treu, zuverlässig | verlässlich, ergeben, loyal, getreu
  en: faithful, loyal | trustworthy, reliable, true, trusty
fallere:
  verb: fallere, fallō, fefellī, falsum
  de: täuschen, betrügen | hintergehen, irreführen, enttäuschen, entgehen, hereinlegen
  en: deceive, cheat | trick, mislead, fool, disappoint, escape the notice of
profecto:
  adv: profectō
  de: sicherlich, tatsächlich | in der Tat, wirklich, wahrhaftig, gewiss, sicher, auf jeden Fall, bestimmt
  en: certainly, indeed | really, surely, truly, in fact, undoubtedly, without doubt

deserere:
  verb: dēserere, dēserō, dēseruī, dēsertum
  de: verlassen, im Stich lassen | aufgeben, zurücklassen
  en: abandon, desert | leave, forsake, leave in the lurch, give up
retinere:
  verb: retinēre, retineō, retinuī, retentum
  de: zurückhalten, festhalten, behalten | bewahren, aufhalten, beibehalten, zurückbehalten
  en: hold back, keep | retain, restrain, detain, keep back, hold fast, preserve
infelix:
  adj: īnfēlīx, īnfēlīcis
  de: unglücklich | unselig, erfolglos, unglückselig, elend, glücklos
  en: unhappy, unlucky | unfortunate, wretched, ill-fated, miserable, unsuccessful
  overrides: {adv superl: ""}
dolor:
  noun: dolor, dolōris m.
  de: Schmerz, Kummer | Leid, Trauer, Schmerzen, Ärger
  en: pain, grief | sorrow, ache, suffering, distress, resentment
cor:
  noun: cor, cordis n.
  de: Herz | Gemüt
  en: heart

furor:
  noun: furor, furōris m.
  de: Raserei, Wut, Wahnsinn | Zorn, Wahn, Toben, Tobsucht
  en: frenzy, fury, madness | rage, passion, insanity
mora:
  noun: mora, morae f.
  de: Verzögerung, Aufschub, Aufenthalt | Verzug, Verspätung, Pause, Zögern
  en: delay | pause, hold-up, hesitation, hindrance
reprehendere:
  verb: reprehendere, reprehendō, reprehendī, reprehēnsum
  de: tadeln, kritisieren | zurechtweisen, rügen, schelten, schimpfen, ausschimpfen
  en: scold, criticise, blame | criticize, rebuke, reprimand, reproach, tell off, find fault with, censure
improbus:
  adj: improbus, improba, improbum
  de: schlecht, unverschämt | böse, boshaft, unanständig, unredlich, frech, gemein, niederträchtig, unehrlich
  en: wicked, shameless | bad, dishonest, evil, naughty, impudent, immoral
omnino:
  adv: omnīnō
  de: völlig, überhaupt, insgesamt | ganz, ganz und gar, gänzlich, im Ganzen, vollständig, durchaus
  en: completely, at all, altogether | entirely, wholly, utterly, totally, in all, in general

sapiens:
  adj: sapiēns, sapientis
  de: weise, klug | verständig, einsichtig, vernünftig, Weiser
  en: wise, sensible | wise man, sage, judicious, prudent
honestus:
  adj: honestus, honesta, honestum
  de: ehrenhaft, angesehen, anständig | ehrenvoll, ehrbar, ehrenwert, ehrlich, geehrt, sittlich gut
  en: honourable, respected, decent | honorable, respectable, honest, upright, distinguished
communis:
  adj: commūnis, commūne
  de: gemeinsam, allgemein | gemeinschaftlich, öffentlich, gewöhnlich
  en: common, shared | general, joint, communal, public, universal
  overrides: {comp: "", superl: ""}
obtinere:
  verb: obtinēre, obtineō, obtinuī, obtentum; thirdPersonPassive
  de: innehaben, behaupten, erlangen | besitzen, festhalten, in Besitz haben, besetzt halten, erhalten, erreichen, einnehmen, durchsetzen
  en: hold, maintain, obtain | possess, occupy, keep, gain, get, acquire
verum:
  conj: vērum
  de: aber, sondern | jedoch, doch, indessen
  en: but | however, yet, but in fact
