title: Cyclōps
topic: Wiederholung | Recap
complete: true
