<resources>
  <color name="accent">#A84005</color>
  <color name="background">#FAF8F3</color>
</resources>
