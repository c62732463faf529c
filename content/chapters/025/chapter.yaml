title: Venter et membra
topic: Neutra der 3. Deklination | Third-declension neuters
complete: true
syntax: false
drills:
  - noun-3-neuter sg
  - noun-3-neuter pl
  - magnus+corpus pulcher+carmen longus+iter altus+flumen parvus+vulnus tantus+scelus novus+genus
