title: Arīōn et delphīnus
topic: Wiederholung | Recap
complete: true
