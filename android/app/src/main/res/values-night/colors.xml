<resources>
  <color name="accent">#FFA24D</color>
  <color name="background">#171C24</color>
</resources>
