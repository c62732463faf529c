title: Horātius in ponte
topic: Adjektive der 3. Deklination | Third-declension adjectives
complete: false
syntax: false
drills:
  - adjective-3
  - fortis+vir ingens+templum brevis+via
