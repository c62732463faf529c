title: Vesuvius
topic: Briefe und Daten | Letters and dates
complete: true
syntax: true
drills:
  - kalendae/nonae acc/abl
  - signare/recumbere/flagitare/collabi/spirare/abscedere/compellere/invocare impf/plup
  - hodiernus+epistula hesternus+eruptio densus+caligo ater+nubes
