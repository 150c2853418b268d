<resources>
    <!-- From presentation/src/look/palette.ts. -->
    <color name="page">#F8FAFC</color>
    <color name="action">#0E7BB0</color>
</resources>
