title: Rēgulus
topic: Partizip Futur | Future participle
complete: true
syntax: false
drills:
  - violare/commutare/dissuadere/torquere/profiteri/adipisci/moliri/praeponere/esse fut ptcp nom
  - violare/spondere/commutare/dissuadere/torquere/profiteri/adipisci/praeponere/esse/facere/mittere fut inf
  - proficisci+legatio pugnare+miles venire+puella redire+nauta mori+rex navigare+mercator fut ptcp
