title: Ariadna relicta
topic: Potentialis, Deliberativ | Potential and deliberative
complete: true
syntax: true
drills:
  - haesitare/plorare/gemere/depellere/vestire/deprehendere/vituperare/sublevare/moderari pres subj
  - haesitare/plorare/gemere/depellere/vestire/deprehendere/vituperare/sublevare perf subj
  - haesitare/plorare/gemere/depellere/vestire/deprehendere/vituperare/sublevare/moderari impf subj
