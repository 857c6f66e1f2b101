<resources>
    <color name="background">#F5F6F7</color>
    <color name="accent">#08734F</color>
</resources>
