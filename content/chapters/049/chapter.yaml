title: Androclus
topic: Participium coniunctum | Perfect participle phrases
complete: true
syntax: true
drills:
  - comprehendere/vincire/adducere/damnare/permovere/extrahere/sanare/afficere/agnoscere/omittere perf ptcp
  - comprehendere+fur vincire+captivus damnare+servus extrahere+spina sanare+vulnus permovere+mater vincere+natio omittere+versus perf ptcp
