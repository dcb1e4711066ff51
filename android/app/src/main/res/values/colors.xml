<resources>
    <color name="lintel_accent">#B20000</color>
    <color name="lintel_background">#F5F7FA</color>
</resources>
