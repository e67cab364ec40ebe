<resources>
    <color name="background">#0B0F1E</color>
    <color name="primary">#93A7FF</color>
</resources>
