title: Spartacus
topic: Ablativus absolutus | Ablative absolute
complete: false
syntax: true
drills:
  - verb perf ptcp abl
