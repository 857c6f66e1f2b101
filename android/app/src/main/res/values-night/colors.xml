<resources>
    <color name="background">#0D0F12</color>
    <color name="accent">#5BE3A8</color>
</resources>
