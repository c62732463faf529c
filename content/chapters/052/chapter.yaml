title: Spartacus
topic: Ablativus absolutus | Ablative absolute
complete: true
syntax: true
drills:
  - armare+gladiator frangere+porta vastare+ager diripere+urbs conscribere+cohors fundere+exercitus accendere+lumen explicare+praeceptum volvere+lapis mutare+opinio perf ptcp abl
  - dare+signum opprimere+seditio vincere+praetor audire+tumultus cognoscere+res capere+rex perf ptcp abl
  - armare/vastare/diripere/conscribere/fundere/accendere/explicare/volvere perf ptcp abl
