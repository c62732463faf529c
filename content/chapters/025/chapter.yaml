title: Venter et membra
topic: Neutra der 3. Deklination | Third-declension neuters
complete: false
syntax: false
drills:
  - noun-3-neuter
