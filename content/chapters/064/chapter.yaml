title: Hydra
topic: Wiederholung | Recap
complete: true
