title: Niobē
topic: Konsekutivsätze | Result clauses
complete: true
syntax: true
drills:
  - irridere/offendere/anteponere/concurrere/lugere/maerere/levare/reicere pres subj
  - irridere/offendere/anteponere/concurrere/lugere/maerere/levare/reicere impf subj
  - irridere/offendere/anteponere/levare/reicere pres/impf subj pass
