title: Dīdō
topic: Plusquamperfekt | Pluperfect
complete: true
syntax: false
drills:
  - perfect-v/perfect-u plup
  - perfect-s/perfect-long/perfect-other plup
  - iactare/convocare/excipere/fallere/deserere/retinere/reprehendere/obtinere plup
  - esse/posse/ire/venire/dare/mittere plup
