title: Daedalus
topic: Sinnrichtungen des Partizips | Meanings of participles
complete: true
syntax: true
drills:
  - neglegere/componere/imponere/peccare/temperare/succedere/traducere pres ptcp m/f
  - neglegere/componere/imponere/sepelire/inicere/traducere/intermittere perf ptcp
  - volare+aquila peccare+discipulus timere+mater cadere+penna pres ptcp
  - componere+ala neglegere+dictum sepelire+rex intermittere+opus traducere+exercitus perf ptcp
