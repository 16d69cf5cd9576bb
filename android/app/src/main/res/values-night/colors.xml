<!-- Mirrors the dark palette in src/shared/theme. -->
<resources>
    <color name="background">#0F172A</color>
    <color name="primary">#38BDF8</color>
</resources>
