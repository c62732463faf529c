title: Midās
topic: Konjunktiv Imperfekt | Imperfect subjunctive
complete: true
syntax: false
drills:
  - verb-1/verb-2 impf subj
  - verb-3/verb-3-io/verb-4 impf subj
  - esse/posse/ire/velle/nolle/ferre impf subj
  - implorare/satiare/vocare/monere/mittere/capere/audire impf subj pass
