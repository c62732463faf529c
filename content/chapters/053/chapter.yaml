title: Archimēdēs
topic: Abl. abs. mit PPA | Present ablative absolute
complete: true
syntax: true
drills:
  - instare/irrumpere/describere/edere-publish/pingere/significare/interire/exigere pres ptcp abl m/f
  - instare+hiems irrumpere+fur dormire+pater pingere+soror ardere+urbs iubere+rex redire+mater exigere+victor pres ptcp abl
